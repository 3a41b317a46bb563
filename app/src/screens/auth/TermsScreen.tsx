import {
  formatPrice,
  FREE_CANCELLATION_HOURS,
  LATE_REFUND_PERCENT,
  MAX_PRICE_CENTS,
  MIN_AGE,
  MIN_PRICE_CENTS,
  PLATFORM_FEE_PERCENT,
} from '@carpool/core';
import {Heading, Screen, Stack, Text} from '../../components';
import {SupportRow} from '../../components/lists/SupportRow';
import {t} from '../../i18n';

const SECTIONS = [
  'platform',
  'members',
  'driving',
  'paying',
  'cancelling',
  'conduct',
  'data',
  'credits',
] as const;

const FIGURES = {
  age: MIN_AGE,
  min: formatPrice(MIN_PRICE_CENTS),
  max: formatPrice(MAX_PRICE_CENTS),
  fee: PLATFORM_FEE_PERCENT,
  share: 100 - PLATFORM_FEE_PERCENT,
  hours: FREE_CANCELLATION_HOURS,
  refund: LATE_REFUND_PERCENT,
};

export function TermsScreen() {
  return (
    <Screen title={t('auth.terms.title')}>
      {SECTIONS.map(section => (
        <Stack key={section} gap="xs">
          <Heading>{t(`auth.terms.${section}.title`)}</Heading>
          <Text color="muted">{t(`auth.terms.${section}.text`, FIGURES)}</Text>
        </Stack>
      ))}
      <SupportRow inset={false} />
    </Screen>
  );
}
