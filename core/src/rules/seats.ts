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

export const passengerSeats = (layout: Layout): number[] =>
  SEAT_ROWS[layout].flat().filter(seatNo => seatNo !== DRIVER_SEAT);
