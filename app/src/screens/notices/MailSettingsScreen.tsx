import {MAIL_KINDS, type MailChanges} from '@carpool/core';
import {toApiError} from '../../api/errors';
import {useChangeMailSettingsMutation, useGetMailSettingsQuery} from '../../api/mail';
import {Card, QueryState, Screen, showToast, Text, ToggleRow} from '../../components';
import {useMe} from '../../hooks';
import {t} from '../../i18n';

export function MailSettingsScreen() {
  const {email} = useMe();
  const query = useGetMailSettingsQuery();
  const [change] = useChangeMailSettingsMutation();

  async function save(changes: MailChanges) {
    const {error} = await change(changes);
    if (error) showToast(toApiError(error).message, 'error');
  }

  return (
    <Screen title={t('mail.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {settings => (
          <>
            <Text color="muted">{t('mail.sentTo', {email})}</Text>
            <Card padded={false}>
              {MAIL_KINDS.map(kind => (
                <ToggleRow
                  key={kind}
                  inset
                  label={t(`mail.kinds.${kind}.label`)}
                  detail={t(`mail.kinds.${kind}.detail`)}
                  value={settings[kind]}
                  onChange={isOn => void save({[kind]: isOn})}
                />
              ))}
            </Card>
            <Text color="muted">{t('mail.always')}</Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
