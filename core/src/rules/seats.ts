export const LAYOUTS = [4, 5, 7] as const;
export type Layout = (typeof LAYOUTS)[number];

export const DRIVER_SEAT = 1;
export const MAX_PASSENGERS = 6;

/** Seat numbers row by row from the front. Layouts count the driver. */
export const SEAT_ROWS: Record<Layout, number[][]> = {
  4: [
    [1, 2],
    [3, 4],
  ],
  5: [
    [1, 2],
    [3, 4, 5],
  ],
  7: [
    [1, 2],
    [3, 4, 5],
    [6, 7],
  ],
};

const passengerSeats = (layout: Layout): number[] =>
  SEAT_ROWS[layout].flat().filter(seatNo => seatNo !== DRIVER_SEAT);

export const offeredSeats = (layout: Layout, blockedSeats: number[]): number[] =>
  passengerSeats(layout).filter(seatNo => !blockedSeats.includes(seatNo));

/** Why these seats can't be blocked, if they can't. Naming the driver's seat changes nothing. */
export function blockedSeatsProblem(layout: Layout, blockedSeats: number[]): string | undefined {
  const missing = blockedSeats.find(seatNo => seatNo > layout);
  if (missing) return `This car has no seat ${missing}`;
  if (offeredSeats(layout, blockedSeats).length === 0) return 'Leave at least one seat for riders';
  return undefined;
}

/** Every seat of a car that nobody has booked yet. */
export const unbookedSeats = (layout: Layout, blockedSeats: number[]) =>
  SEAT_ROWS[layout].flat().map(seatNo => ({
    seatNo,
    state:
      seatNo === DRIVER_SEAT || blockedSeats.includes(seatNo)
        ? ('blocked' as const)
        : ('available' as const),
  }));
