interface StopChoices {
  stopsOnTheWay?: boolean;
  skippedStopIds?: string[];
}

/** A route's two ends, and the stops between them that the driver keeps. */
export const chosenStops = <Stop extends {place: {id: string}}>(
  stops: Stop[],
  {stopsOnTheWay = true, skippedStopIds = []}: StopChoices,
): Stop[] =>
  stops.filter(
    ({place}, index) =>
      index === 0 ||
      index === stops.length - 1 ||
      (stopsOnTheWay && !skippedStopIds.includes(place.id)),
  );
