import {
  chosenStops,
  stopsOnOffer,
  viasOf,
  type Place,
  type RouteStop,
  type StopChoices,
} from '@carpool/core';
import {useMemo} from 'react';
import {toApiError} from '../../../api';
import {useDirectionsQuery} from '../../../api/trips';
import {Banner, QueryState, Skeleton, Stack, Text} from '../../../components';
import {RouteMap} from '../../../components/map/RouteMap';
import {t} from '../../../i18n';
import {routeFacts} from '../describe';
import {driveQuery} from './driveQuery';
import {RoadChips} from './RoadChips';
import {StopToggles} from './StopToggles';
import {ViaPlaces} from './ViaPlaces';

export interface Road extends StopChoices {
  vias: Place[];
}

interface Props {
  origin: Place;
  dest: Place;
  value: Road;
  onChange: (changes: Partial<Road>) => void;
  /** Given for a trip that is already posted. */
  posted?: {stops: RouteStop[]; bookedStopIds: string[]; isFixed: boolean};
}

/** About what loads in their place, so that the page stays still when she tries another road. */
const LOADING_HEIGHT = {map: 262, stops: 156};

/** The road and its stops: the same for posting a trip and for changing one. */
export function RoadEditor({origin, dest, value, onChange, posted}: Props) {
  const {vias, stopsOnTheWay, skippedStopIds} = value;
  const usual = useDirectionsQuery(driveQuery(origin, dest)).currentData;
  const drive = driveQuery(origin, dest, vias);
  const query = useDirectionsQuery(drive);
  const refusal = query.isFetching ? undefined : query.error && toApiError(query.error).fields.via;
  const planned = query.currentData?.stops;
  const keepsRoad = posted && driveQuery(origin, dest, viasOf(posted.stops)).via === drive.via;
  const own = keepsRoad ? posted.stops : undefined;
  const offered = useMemo(
    () => planned && (own ? stopsOnOffer(own, planned) : planned),
    [own, planned],
  );
  const stops = useMemo(
    () => chosenStops(offered ?? [], {stopsOnTheWay, skippedStopIds}),
    [offered, stopsOnTheWay, skippedStopIds],
  );
  const setVias = (chosen: Place[]) => onChange({vias: chosen});

  return (
    <Stack>
      {usual && !posted?.isFixed && <RoadChips usual={usual} vias={vias} onChange={setVias} />}
      {refusal ? (
        <Banner tone="danger" message={refusal} />
      ) : (
        <QueryState query={query} skeleton={<Skeleton height={LOADING_HEIGHT.map} />}>
          {directions => (
            <>
              <RouteMap polyline={directions.polyline} stops={stops} />
              <Text variant="metaStrong" color="muted" align="center">
                {routeFacts(directions)}
              </Text>
            </>
          )}
        </QueryState>
      )}
      {posted?.isFixed ? (
        <Banner message={t('drive.route.roadFixed')} />
      ) : (
        <ViaPlaces origin={origin} dest={dest} vias={vias} onChange={setVias} />
      )}
      {!offered && query.isFetching && <Skeleton height={LOADING_HEIGHT.stops} />}
      {offered && (
        <StopToggles
          offered={offered}
          bookedIds={posted?.bookedStopIds ?? []}
          value={value}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}
