import type {Match} from '@carpool/core';
import {Stack, Text} from '../../components';
import {Section} from '../../components/basics/Section';
import {t} from '../../i18n';
import {RideCard} from './RideCard';
import type {Search} from './search';

/** Rides that stop a short drive from one of her places. The server gives ten at most. */
export function CloseRides({rides, search: {origin, dest}}: {rides: Match[]; search: Search}) {
  if (rides.length === 0) return null;
  return (
    <Section testID="close-rides" title={t('find.close.title')} gap="xxs">
      <Stack gap="sm">
        <Text variant="meta">{t('find.close.help')}</Text>
        {rides.map(ride => (
          <RideCard key={ride.id} ride={ride} origin={origin} dest={dest} />
        ))}
      </Stack>
    </Section>
  );
}
