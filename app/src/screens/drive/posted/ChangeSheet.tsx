import type {Trip, TripChanges} from '@carpool/core';
import {useState, type PropsWithChildren} from 'react';
import {useChangeTripMutation} from '../../../api/trips';
import {DiscardDialog, Sheet, showToast} from '../../../components';
import {SubmitButton} from '../../../components/forms/SubmitButton';
import {useHaptics, type useForm} from '../../../hooks';
import {t} from '../../../i18n';

export interface ChangeProps {
  trip: Trip;
  onClose: () => void;
}

interface Props extends ChangeProps {
  title: string;
  form: Pick<
    ReturnType<typeof useForm<TripChanges, object>>,
    'submit' | 'submitting' | 'formError' | 'dirty'
  >;
}

/** Saves one change to a trip, and asks before a change is thrown away. */
export function ChangeSheet({trip, title, form, onClose, children}: PropsWithChildren<Props>) {
  const haptic = useHaptics();
  const [changeTrip] = useChangeTripMutation();
  const [asking, setAsking] = useState(false);
  const save = () =>
    form.submit(async changes => {
      await changeTrip({id: trip.id, changes}).unwrap();
      onClose();
      haptic('success');
      showToast(t('drive.trip.saved'), 'success');
    });

  return (
    <Sheet
      visible
      pinFooter
      title={title}
      dismissible={!form.submitting}
      onClose={form.dirty ? () => setAsking(true) : onClose}
      footer={
        <SubmitButton form={form} label={t('common.save')} onPress={save} onLeave={onClose} />
      }>
      {children}
      <DiscardDialog visible={asking} onCancel={() => setAsking(false)} onConfirm={onClose} />
    </Sheet>
  );
}
