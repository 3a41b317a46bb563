import type {Trip} from '@carpool/core';
import {Card, MenuRow, RouteTimeline, Sheet, Text, useSheet} from '../../../components';
import {RouteMap} from '../../../components/map/RouteMap';
import {formatStopTime, placeLabel} from '../../../format/time';
import {t} from '../../../i18n';
import {routeFacts, stopNames} from '../describe';

export function RouteDetails({trip: {route, stops, departAt}}: {trip: Trip}) {
  const sheet = useSheet();
  const onTheWay = stops.slice(1, -1);
  return (
    <>
      <RouteMap polyline={route.polyline} stops={stops} />
      <Text variant="metaStrong" color="muted" align="center">
        {routeFacts(route)}
      </Text>
      <Card padded={false}>
        <MenuRow
          icon="map-marker-path"
          label={t('drive.route.stops', {count: onTheWay.length})}
          detail={stopNames(onTheWay)}
          onPress={sheet.open}
        />
      </Card>
      <Sheet {...sheet} title={t('drive.route.stopsTitle')}>
        <RouteTimeline
          compact
          stops={stops.map(stop => ({
            title: placeLabel(stop.place),
            detail: formatStopTime(stop, departAt, stops[0]),
          }))}
        />
      </Sheet>
    </>
  );
}
