import {DRIVER_SEAT, type Trip} from '@carpool/core';

export const blockedSeatsOf = ({seats}: Trip) =>
  seats
    .filter(({seatNo, state}) => state === 'blocked' && seatNo !== DRIVER_SEAT)
    .map(({seatNo}) => seatNo);
