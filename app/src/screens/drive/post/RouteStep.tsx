import {
  formatPrice,
  MAX_PRICE_CENTS,
  MIN_PRICE_CENTS,
  PLATFORM_FEE_PERCENT,
  type Place,
} from '@carpool/core';
import {Banner, showToast} from '../../../components';
import {PlaceField} from '../../../components/places/PlaceField';
import {t} from '../../../i18n';
import {DepartureFields} from '../DepartureFields';
import {RoadEditor} from '../road/RoadEditor';
import {Anchor} from './ProblemScroll';
import type {Posting} from './usePosting';
import {UsualTrips} from './UsualTrips';

export function RouteStep({draft, refusal, refused, edit}: Posting) {
  // The note says where to meet in the town that was the start.
  function moveOrigin(origin: Place) {
    if (origin.id === draft.origin.id) return;
    if (draft.pickupNote) showToast(t('drive.note.cleared'), 'info');
    edit({origin, vias: [], pickupNote: '', earliestDay: null});
  }

  return (
    <>
      <Anchor field="originId">
        <PlaceField
          canLocate
          label={t('drive.route.from')}
          value={draft.origin}
          error={refused.fields.originId ?? refusal.origin}
          onChange={moveOrigin}
        />
      </Anchor>
      <Anchor field="destId">
        <PlaceField
          label={t('drive.route.to')}
          value={draft.dest}
          error={refused.fields.destId ?? refusal.dest}
          onChange={dest => edit({dest, vias: []})}
        />
      </Anchor>
      <Anchor field="departAt">
        <DepartureFields
          origin={draft.origin}
          value={draft.departure}
          earliestDay={draft.earliestDay}
          error={refused.fields.departAt}
          onChange={departure => edit({departure})}
        />
      </Anchor>
      {!draft.dest && <UsualTrips whenNone={<Pitch />} />}
      {draft.dest && !refusal.origin && !refusal.dest && (
        <Anchor field="viaIds">
          <RoadEditor origin={draft.origin} dest={draft.dest} value={draft} onChange={edit} />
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
