import {
  firstName,
  MAX_COMMENT_LENGTH,
  newRatingSchema,
  type Booking,
  type Role,
  placeName,
} from '@carpool/core';
import {useRateBookingMutation} from '../../api/people';
import {Avatar, Card, Screen, showToast, Stack, TextField, useUnsavedGuard} from '../../components';
import {Headline} from '../../components/basics/Headline';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {useForm, useHaptics} from '../../hooks';
import {t} from '../../i18n';
import {StarPicker} from './StarPicker';

interface Props {
  booking: Booking;
  /** The role of the person being rated. */
  role: Role;
  onDone: () => void;
}

export function RateForm({booking, role, onDone}: Props) {
  const haptic = useHaptics();
  const [rateBooking] = useRateBookingMutation();
  const form = useForm(newRatingSchema, {bookingId: booking.id, stars: 0, comment: ''});
  const guard = useUnsavedGuard(form.values.comment.trim() !== '');
  const person = booking[role];
  const name = firstName(person.name);
  const [from, to] = [placeName(booking.pickup.place), placeName(booking.dropoff.place)];

  const submit = () =>
    form.submit(async rating => {
      await rateBooking(rating).unwrap();
      guard.allowLeaving();
      haptic('success');
      showToast(t('profile.rate.thanks', {name}));
      onDone();
    });

  return (
    <Screen
      title={t('profile.rate.title')}
      footer={<SubmitButton form={form} label={t('profile.rate.submit')} onPress={submit} />}>
      <Card>
        <Stack align="center">
          <Avatar name={person.name} photoUrl={person.photoUrl} size={72} />
        </Stack>
        <Headline
          variant="title"
          gap="xxs"
          title={t('profile.rate.question', {name})}
          message={t('profile.rate.route', {from, to})}
        />
        <StarPicker {...form.control('stars')} />
      </Card>
      <TextField
        multiline
        label={t('profile.rate.comment')}
        placeholder={t(`profile.rate.placeholder.${role}`)}
        hint={t('profile.rate.commentHint', {name})}
        counter={MAX_COMMENT_LENGTH}
        {...form.field('comment')}
      />
      {guard.dialog}
    </Screen>
  );
}
