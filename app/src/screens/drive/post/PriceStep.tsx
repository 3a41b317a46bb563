import {PriceEditor} from '../price/PriceEditor';
import {Anchor} from './ProblemScroll';
import type {Posting} from './usePosting';

export function PriceStep({draft, route, seats, refused, edit}: Posting) {
  if (!draft.dest) return null;
  return (
    <Anchor field="priceCents">
      <PriceEditor
        ride={{origin: draft.origin.id, dest: draft.dest.id, date: draft.departure.day}}
        known={route.currentData}
        seats={seats}
        value={draft.price}
        error={refused.fields.priceCents}
        onChange={price => edit({price})}
      />
    </Anchor>
  );
}
