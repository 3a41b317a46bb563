import {formatPrice, placeName, type Suggestions} from '@carpool/core';
import {Card, ChipRow, Row, Stack, Text} from '../../components';
import {Section} from '../../components/basics/Section';
import {formatDay, routeLabel, spoken} from '../../format/time';
import {t} from '../../i18n';
import {useFontScale} from '../../theme';
import type {Search} from './search';

interface Props {
  routes: Suggestions['routes'];
  onPick: (route: Omit<Search, 'seats'>) => void;
}

const TILE_WIDTH = 196;

export function RouteTiles({routes, onPick}: Props) {
  const width = TILE_WIDTH * Math.min(useFontScale(), 1.35);
  return (
    <Section title={t('find.start.routes')}>
      <ChipRow>
        {routes.map(({origin, dest, date, fromCents}) => {
          const day = formatDay(date, origin.timeZone);
          const price = t('find.fromPrice', {price: formatPrice(fromCents)});
          return (
            <Card
              key={`${origin.id} ${dest.id}`}
              label={spoken(`${routeLabel(origin, dest)} · ${day} · ${price}`)}
              onPress={() => onPick({origin, dest, date})}
              style={{width, justifyContent: 'space-between'}}>
              <Stack gap="none">
                <Text variant="meta" numberOfLines={1}>
                  {t('find.start.routeFrom', {place: placeName(origin)})}
                </Text>
                <Text variant="subheading" weight={800} numberOfLines={2}>
                  {placeName(dest)}
                </Text>
              </Stack>
              <Row wrap gap="xs" justify="space-between">
                <Text variant="metaStrong" color="link">
                  {day}
                </Text>
                <Text variant="metaStrong" color="money">
                  {price}
                </Text>
              </Row>
            </Card>
          );
        })}
      </ChipRow>
    </Section>
  );
}
