import {firstName, type Person} from '@carpool/core';
import {useState} from 'react';
import {toApiError} from '../../api';
import {useBlockedPeopleQuery, useSetBlockedMutation} from '../../api/safety';
import {Button, ConfirmDialog, showToast} from '../../components';
import {t} from '../../i18n';

/** Blocks the person, or unblocks them, after asking. */
export function BlockButton({person}: {person: Pick<Person, 'id' | 'name'>}) {
  const {data} = useBlockedPeopleQuery();
  const [setBlocked, {isLoading, error, reset}] = useSetBlockedMutation();
  // Held while the dialog is open, so that a refreshed list can't turn the question round.
  const [asking, setAsking] = useState<'block' | 'unblock'>();
  const offered = data?.people.some(({id}) => id === person.id) ? 'unblock' : 'block';
  const name = firstName(person.name);

  async function confirm() {
    const result = await setBlocked({userId: person.id, blocked: asking === 'block'});
    if (result.error || !asking) return;
    setAsking(undefined);
    showToast(t(`safety.${asking}.done`, {name}));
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
          setAsking(offered);
        }}
      />
      {asking && (
        <ConfirmDialog
          visible
          tone={asking === 'block' ? 'danger' : 'brand'}
          icon={asking === 'block' ? 'account-cancel-outline' : 'account-check-outline'}
          title={t(`safety.${asking}.title`, {name})}
          message={t(`safety.${asking}.message`)}
          confirmLabel={t(`safety.${asking}.confirm`)}
          loading={isLoading}
          error={error && toApiError(error).message}
          onConfirm={confirm}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
