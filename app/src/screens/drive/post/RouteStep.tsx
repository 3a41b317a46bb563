import {
  addDays,
  formatPrice,
  MAX_PRICE_CENTS,
  MIN_PRICE_CENTS,
  parsePrice,
  PLATFORM_FEE_PERCENT,
  type Place,
  type Wanted,
} from '@carpool/core';
import {Banner, showToast} from '../../../components';
import {PlaceField} from '../../../components/places/PlaceField';
import {t} from '../../../i18n';
import {WantedNearby} from '../demand/WantedNearby';
import {WantedOnRoute} from '../demand/WantedOnRoute';
import {readDeparture} from '../departure';
import {DepartureFields} from '../DepartureFields';
import {RoadEditor} from '../road/RoadEditor';
import {Anchor} from './ProblemScroll';
import type {Posting} from './usePosting';
import {UsualTrips} from './UsualTrips';

export function RouteStep({draft, stops, terms, refusal, refused, edit}: Posting) {
  const {origin, dest, departure, partWayFares} = draft;
  const {cents: priceCents} = parsePrice(draft.price);

  // The note says where to meet in the town that was the start.
  function moveOrigin(moved: Place) {
    if (moved.id === origin.id) return;
    if (draft.pickupNote) showToast(t('drive.note.cleared'), 'info');
    edit({origin: moved, vias: [], pickupNote: '', earliestDay: null});
  }

  // Her time of day may have passed on the first day that they want.
  function fillIn({dest: wanted, date, lastDate}: Wanted) {
    const isTooSoon = !readDeparture({...departure, day: date}, origin.timeZone).departAt;
    const day = isTooSoon && date < lastDate ? addDays(date, 1) : date;
    edit({dest: wanted, departure: {...departure, day}});
  }

  return (
    <>
      <Anchor field="originId">
        <PlaceField
          canLocate
          label={t('drive.route.from')}
          value={origin}
          error={refused.fields.originId ?? refusal.origin}
          onChange={moveOrigin}
        />
      </Anchor>
      <Anchor field="destId">
        <PlaceField
          label={t('drive.route.to')}
          value={dest}
          error={refused.fields.destId ?? refusal.dest}
          onChange={place => edit({dest: place, vias: []})}
        />
      </Anchor>
      <Anchor field="departAt">
        <DepartureFields
          origin={origin}
          value={departure}
          earliestDay={draft.earliestDay}
          error={refused.fields.departAt}
          onChange={changed => edit({departure: changed})}
        />
      </Anchor>
      {/* Below the fields, so that a late answer moves none from under her thumb. */}
      {!dest && <WantedNearby place={origin} onPick={fillIn} />}
      {!dest && <UsualTrips whenNone={<Pitch />} />}
      {dest && stops && departure.day !== '' && (
        <WantedOnRoute
          key={`${origin.id} ${dest.id} ${departure.day}`}
          origin={origin}
          dest={dest}
          date={departure.day}
          stops={stops}
          price={priceCents === undefined ? undefined : {priceCents, partWayFares}}
          terms={terms}
          onAdd={edit}
        />
      )}
      {dest && !refusal.origin && !refusal.dest && (
        <Anchor field="viaIds">
          <RoadEditor origin={origin} dest={dest} value={draft} onChange={edit} />
        </Anchor>
      )}
    </>
  );
}

function Pitch() {
  return (
    <Banner
      tone="success"
      icon="hand-coin-outline"
      title={t('drive.route.pitch')}
      message={t('drive.route.pitchDetail', {
        min: formatPrice(MIN_PRICE_CENTS),
        max: formatPrice(MAX_PRICE_CENTS),
        percent: 100 - PLATFORM_FEE_PERCENT,
      })}
    />
  );
}
