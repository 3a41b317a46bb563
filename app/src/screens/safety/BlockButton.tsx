import {firstName, type Person} from '@carpool/core';
import {useState} from 'react';
import {toApiError} from '../../api';
import {useHeldSeatsQuery, useRemoveRiderMutation} from '../../api/bookings';
import {useBlockedPeopleQuery, useSetBlockedMutation} from '../../api/safety';
import {Button, ConfirmDialog, showToast, ToggleRow} from '../../components';
import {describeLeg} from '../../components/ride/leg';
import {t} from '../../i18n';

/** Blocks the person, or unblocks them, after asking. */
export function BlockButton({person}: {person: Pick<Person, 'id' | 'name'>}) {
  const {data} = useBlockedPeopleQuery();
  const [setBlocked, {isLoading, error, reset}] = useSetBlockedMutation();
  // Held while the dialog is open, so that a refreshed list can't turn the question round.
  const [asking, setAsking] = useState<'block' | 'unblock'>();
  const offered = data?.people.some(({id}) => id === person.id) ? 'unblock' : 'block';
  const name = firstName(person.name);
  const heldSeats = useHeldSeatsQuery(person.id, {
    skip: asking !== 'block',
    refetchOnMountOrArgChange: true,
  });
  const seats = heldSeats.currentData?.bookings ?? [];
  const [removeRider, removal] = useRemoveRiderMutation();
  const [removing, setRemoving] = useState(true);
  const removed = removing && asking === 'block' ? seats : [];
  const failure = error ?? removal.error;

  async function confirm() {
    const result = await setBlocked({userId: person.id, blocked: asking === 'block'});
    if (result.error || !asking) return;
    for (const {id} of removed) if ((await removeRider(id)).error) return;
    setAsking(undefined);
    showToast(t(removed.length > 0 ? 'safety.block.removed' : `safety.${asking}.done`, {name}));
  }

  return (
    <>
      <Button
        compact
        variant={offered === 'block' ? 'danger-text' : 'quiet'}
        icon={offered === 'block' ? 'cancel' : undefined}
        label={t(`safety.${offered}.button`, {name})}
        onPress={() => {
          reset();
          removal.reset();
          setAsking(offered);
        }}
      />
      {asking && (
        <ConfirmDialog
          visible
          tone={asking === 'block' ? 'danger' : 'brand'}
          icon={asking === 'block' ? 'account-cancel-outline' : 'account-check-outline'}
          title={t(`safety.${asking}.title`, {name})}
          message={t(
            asking === 'block' && seats.length > 0
              ? 'safety.block.riderMessage'
              : `safety.${asking}.message`,
          )}
          confirmLabel={t(`safety.${asking}.confirm`)}
          loading={isLoading || removal.isLoading || heldSeats.isLoading}
          error={failure && toApiError(failure).message}
          onConfirm={confirm}
          onCancel={() => setAsking(undefined)}>
          {asking === 'block' && seats.length > 0 && (
            <ToggleRow
              label={t('safety.block.remove', {name, count: seats.length})}
              detail={[...seats.map(describeLeg), t('safety.block.removeDetail', {name})].join(
                '\n',
              )}
              value={removing}
              onChange={setRemoving}
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
