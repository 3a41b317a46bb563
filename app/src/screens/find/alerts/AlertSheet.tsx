import {addDays, MAX_ALERT_DAYS, newAlertSchema} from '@carpool/core';
import {useAddAlertMutation} from '../../../api/alerts';
import {Banner, Chip, ChipRow, Field, Sheet, Stack, Text} from '../../../components';
import {SubmitButton} from '../../../components/forms/SubmitButton';
import {formatDay, routeLabel, today} from '../../../format/time';
import {useForm, useHaptics} from '../../../hooks';
import {t} from '../../../i18n';
import {toWantedRide, type Filters, type Search} from '../search';
import {describeNeeds} from './describeAlert';

interface Props {
  search: Search;
  filters: Filters;
  onClose: () => void;
}

/** The week around the searched day, moved on where it would start in the past. */
function weekAround({date, origin}: Search): string[] {
  const first = [addDays(date, -3), today(origin.timeZone)].sort()[1]!;
  return Array.from({length: MAX_ALERT_DAYS}, (_, day) => addDays(first, day));
}

export function AlertSheet({search, filters, onClose}: Props) {
  const haptic = useHaptics();
  const [addAlert] = useAddAlertMutation();
  const form = useForm(newAlertSchema, {
    ...toWantedRide(search),
    lastDate: search.date,
    ...filters,
  });
  const {date, lastDate} = form.values;

  /** A day outside the range stretches it, and one inside cuts it back towards the searched day. */
  function toggle(day: string) {
    if (day < search.date) form.set('date', day < date ? day : addDays(day, 1));
    if (day > search.date) form.set('lastDate', day > lastDate ? day : addDays(day, -1));
  }

  const save = () =>
    form.submit(async alert => {
      await addAlert(alert).unwrap();
      haptic('success');
      onClose();
    });

  return (
    <Sheet
      visible
      title={t('alerts.sheet')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('alerts.save')} onPress={save} />}>
      <Stack gap="xxs">
        <Text variant="subheading">{routeLabel(search.origin, search.dest)}</Text>
        <Text color="muted">{describeNeeds({seats: search.seats, filters})}</Text>
      </Stack>
      <Field
        label={t('alerts.days')}
        hint={t('alerts.promise')}
        error={Object.values(form.errors)[0]}>
        <ChipRow wrap>
          {weekAround(search).map(day => (
            <Chip
              key={day}
              role="checkbox"
              label={formatDay(day, search.origin.timeZone)}
              selected={date <= day && day <= lastDate}
              onPress={() => toggle(day)}
            />
          ))}
        </ChipRow>
      </Field>
      <Banner icon="eye-off-outline" message={t('alerts.privacy')} />
    </Sheet>
  );
}
