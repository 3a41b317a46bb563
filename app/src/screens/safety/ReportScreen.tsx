import {MAX_REPORT_LENGTH, newReportSchema, REPORT_REASONS, type ReportReason} from '@carpool/core';
import {useGetProfileQuery} from '../../api/people';
import {useReportMutation} from '../../api/safety';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Screen,
  TextField,
  useUnsavedGuard,
} from '../../components';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {useForm} from '../../hooks';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {BlockButton} from './BlockButton';
import {NameRow} from './NameRow';

export function ReportScreen({route, navigation}: ScreenProps<'Report'>) {
  const {userId, bookingId} = route.params;
  // The report can be sent without the profile, which a deleted account no longer has.
  const person = useGetProfileQuery(userId).data;
  const form = useForm(newReportSchema, {
    userId,
    bookingId,
    reason: undefined as ReportReason | undefined,
    details: '',
  });
  const [report, {isSuccess: sent}] = useReportMutation();
  const guard = useUnsavedGuard(form.values.details !== '' && !sent);

  if (sent) {
    return (
      <Screen
        title={t('safety.report.title')}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
        <EmptyState
          icon="shield-check-outline"
          tone="success"
          title={t('safety.report.sentTitle')}
          message={t('safety.report.sentMessage')}>
          {person && <BlockButton person={person} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('safety.report.title')}>
      <Banner tone="warning" icon="phone-alert-outline" message={t('safety.report.emergency')} />
      {person && (
        <Card>
          <NameRow person={person} />
        </Card>
      )}
      <Banner tone="danger" message={form.errors.userId ?? form.errors.bookingId} />
      <ChoiceField
        label={t('safety.report.reason')}
        options={REPORT_REASONS.map(value => ({value, label: t(`safety.report.reasons.${value}`)}))}
        {...form.control('reason')}
      />
      <TextField
        multiline
        label={t('safety.report.details')}
        hint={t('safety.report.detailsHint')}
        counter={MAX_REPORT_LENGTH}
        {...form.field('details')}
      />
      <SubmitButton
        form={form}
        label={t('safety.report.send')}
        onPress={() => form.submit(body => report(body).unwrap())}
      />
      {guard.dialog}
    </Screen>
  );
}
