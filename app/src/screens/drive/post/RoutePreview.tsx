import {chosenStops, type Directions} from '@carpool/core';
import {useMemo, useState} from 'react';
import {Button, Card, Divider, MenuRow, Sheet, Stack, Text, ToggleRow} from '../../../components';
import {RouteMap} from '../../../components/map/RouteMap';
import {formatDuration, placeLabel} from '../../../format/time';
import {t} from '../../../i18n';
import {routeFacts, stopNames} from '../describe';
import type {Posting} from './usePosting';

type Props = Pick<Posting, 'draft' | 'edit'> & {directions: Directions};

export function RoutePreview({directions, draft: {stopsOnTheWay, skippedStopIds}, edit}: Props) {
  const [choosing, setChoosing] = useState(false);
  const offered = directions.stops.slice(1, -1);
  const stops = useMemo(
    () => chosenStops(directions.stops, {stopsOnTheWay, skippedStopIds}),
    [directions, stopsOnTheWay, skippedStopIds],
  );
  const keep = (id: string, kept: boolean) =>
    edit({
      skippedStopIds: kept ? skippedStopIds.filter(other => other !== id) : [...skippedStopIds, id],
    });
  const close = () => setChoosing(false);

  return (
    <Stack>
      <RouteMap polyline={directions.polyline} stops={stops} />
      <Text variant="metaStrong" color="muted" align="center">
        {routeFacts(directions)}
      </Text>
      {offered.length > 0 && (
        <Card padded={false}>
          <ToggleRow
            inset
            label={t('drive.route.stopsOnTheWay')}
            detail={t(stopsOnTheWay ? 'drive.route.stopsOn' : 'drive.route.stopsOff')}
            value={stopsOnTheWay}
            onChange={on => edit({stopsOnTheWay: on})}
          />
          {stopsOnTheWay && <Divider />}
          {stopsOnTheWay && (
            <MenuRow
              label={t('drive.route.stops', {count: stops.length - 2})}
              detail={stopNames(stops.slice(1, -1))}
              onPress={() => setChoosing(true)}
            />
          )}
        </Card>
      )}
      <Sheet
        pinFooter
        visible={choosing}
        title={t('drive.route.stopsTitle')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}>
        <Text color="muted">{t('drive.route.stopsHelp')}</Text>
        <Stack gap="none">
          {offered.map(({place, minutes}) => (
            <ToggleRow
              key={place.id}
              label={placeLabel(place)}
              detail={t('drive.route.after', {time: formatDuration(minutes)})}
              value={!skippedStopIds.includes(place.id)}
              onChange={kept => keep(place.id, kept)}
            />
          ))}
        </Stack>
      </Sheet>
    </Stack>
  );
}
