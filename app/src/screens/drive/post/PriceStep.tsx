import {driveQuery} from '../road/driveQuery';
import {PriceEditor} from '../price/PriceEditor';
import {Anchor} from './ProblemScroll';
import type {Posting} from './usePosting';

export function PriceStep({draft, route, stops, seats, terms, refused, edit}: Posting) {
  if (!draft.dest) return null;
  return (
    <Anchor field="priceCents">
      <PriceEditor
        ride={{...driveQuery(draft.origin, draft.dest, draft.vias), date: draft.departure.day}}
        terms={terms}
        known={route.currentData}
        seats={seats}
        stops={stops}
        partWayFares={draft.partWayFares}
        onPartWayFares={partWayFares => edit({partWayFares})}
        value={draft.price}
        error={refused.fields.priceCents}
        onChange={price => edit({price})}
      />
    </Anchor>
  );
}
