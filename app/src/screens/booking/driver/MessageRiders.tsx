import {MAX_MESSAGE_LENGTH, tripMessageSchema} from '@carpool/core';
import {useMessageRidersMutation} from '../../../api/bookings';
import {Button, Chip, ChipRow, Sheet, showToast, TextField, useSheet} from '../../../components';
import {SubmitButton} from '../../../components/forms/SubmitButton';
import {useForm} from '../../../hooks';
import {t} from '../../../i18n';

const USUAL = ['late', 'leaving'] as const;

/** One message for every rider's thread. What was typed outlives closing the sheet. */
export function MessageRiders({tripId}: {tripId: string}) {
  const [messageRiders] = useMessageRidersMutation();
  const sheet = useSheet();
  const form = useForm(tripMessageSchema, {body: ''});
  const send = () =>
    form.submit(async ({body}) => {
      const {riders} = await messageRiders({tripId, body}).unwrap();
      form.reset({body: ''});
      sheet.onClose();
      showToast(t('booking.driver.all.sent', {count: riders}), riders > 0 ? 'success' : 'error');
    });

  return (
    <>
      <Button
        compact
        variant="outline"
        icon="bullhorn-outline"
        label={t('booking.driver.all.action')}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet}
        title={t('booking.driver.all.action')}
        footer={<SubmitButton form={form} label={t('booking.driver.all.send')} onPress={send} />}>
        <ChipRow wrap>
          {USUAL.map(name => (
            <Chip
              key={name}
              role="button"
              label={t(`booking.driver.all.${name}`)}
              onPress={() => form.set('body', t(`booking.driver.all.${name}`))}
            />
          ))}
        </ChipRow>
        <TextField
          multiline
          label={t('booking.driver.all.label')}
          hint={t('booking.driver.all.help')}
          counter={MAX_MESSAGE_LENGTH}
          {...form.field('body')}
        />
      </Sheet>
    </>
  );
}
