import {SEAT_ROWS, type Layout} from '@carpool/core';

/** Points, front at the top. The car fits a card on a 320-wide phone. */
export const CAR_WIDTH = 248;
export const SEAT_WIDTH = 56;
export const SEAT_HEIGHT = 64;
export const CABIN_TOP = 84;

const ROW_PITCH = SEAT_HEIGHT + 12;
const TAIL = 44;
const pitchInRowOf = (seats: number) => (seats === 3 ? SEAT_WIDTH + 4 : SEAT_WIDTH + 40);

export const carLength = (layout: Layout) =>
  CABIN_TOP + SEAT_ROWS[layout].length * ROW_PITCH + TAIL;

export const seatPositions = (layout: Layout) =>
  SEAT_ROWS[layout].flatMap((row, rowIndex) =>
    row.map((seatNo, place) => ({
      seatNo,
      left:
        (CAR_WIDTH - SEAT_WIDTH) / 2 + (place - (row.length - 1) / 2) * pitchInRowOf(row.length),
      top: CABIN_TOP + 6 + rowIndex * ROW_PITCH,
    })),
  );
