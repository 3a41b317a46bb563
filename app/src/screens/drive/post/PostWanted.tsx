import {daySchema} from '@carpool/core';
import {useDirectionsQuery} from '../../../api/trips';
import {today} from '../../../format/time';
import {Prefill, type PrefillProps} from './Prefill';

interface Props extends PrefillProps {
  origin: string;
  dest: string;
  date?: string;
}

/** Fills the draft from a link to a ride that someone wants. */
export function PostWanted({origin, dest, date = '', ...props}: Props) {
  const {currentData, error} = useDirectionsQuery({origin, dest});
  const places = currentData?.stops.map(({place}) => place);
  const isAhead = daySchema.safeParse(date).success && date >= today(places?.[0]?.timeZone);
  const departure = {...props.draft.departure, day: isAhead ? date : ''};
  const fresh = places && {origin: places[0], dest: places.at(-1), departure};
  return <Prefill {...props} fresh={fresh} error={error} />;
}
