interface Stop {
  place: {id: string};
  miles: number;
  minutes: number;
  isVia?: boolean;
}

export interface StopChoices {
  stopsOnTheWay: boolean;
  skippedStopIds: string[];
}

const lists = (stops: Stop[], {place}: Stop) => stops.some(stop => stop.place.id === place.id);

/** The places that the driver chose to route through. */
export const viasOf = <Kind extends Stop>(stops: Kind[]): Kind['place'][] =>
  stops.filter(({isVia}) => isVia).map(({place}) => place);

/** The stops that a driver may turn off: all but the two ends and the via places. */
export const optionalStops = <Kind extends Stop>(stops: Kind[]): Kind[] =>
  stops.slice(1, -1).filter(({isVia}) => !isVia);

/** A route's stops, less those that the driver has turned off. */
export function chosenStops<Kind extends Stop>(
  stops: Kind[],
  {stopsOnTheWay = true, skippedStopIds = []}: Partial<StopChoices>,
): Kind[] {
  const off = optionalStops(stops).filter(
    ({place}) => !stopsOnTheWay || skippedStopIds.includes(place.id),
  );
  return stops.filter(stop => !off.includes(stop));
}

/** The choices that leave `kept` of the stops `offered`. */
export function stopChoicesOf(kept: Stop[], offered: Stop[]): StopChoices {
  const off = optionalStops(offered).filter(stop => !lists(kept, stop));
  const stopsOnTheWay = optionalStops(kept).length > 0 || off.length === 0;
  return {stopsOnTheWay, skippedStopIds: stopsOnTheWay ? off.map(({place}) => place.id) : []};
}

/**
 * What a posted trip can stop at: its own stops, whose times riders may have booked, and those of
 * today's plan for its route that fit between them. Plans shift as places and campuses are added.
 */
export function stopsOnOffer<Kind extends Stop>(own: Kind[], planned: Kind[]): Kind[] {
  const fits = ({miles, minutes}: Stop) =>
    minutes < own.at(-1)!.minutes &&
    own.every(stop => (stop.miles - miles) * (stop.minutes - minutes) > 0);
  const others = optionalStops(planned).filter(stop => !lists(own, stop) && fits(stop));
  return [...own, ...others].sort((one, other) => one.minutes - other.minutes);
}
