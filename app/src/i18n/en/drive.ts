export const drive = {
  seats: {
    map: 'Seat map',
    number: 'Seat {{seatNo}}',
    bookedBy: 'Seat {{seatNo}}, taken by {{name}}, {{about}}',
    label: {
      driver: 'Seat {{seatNo}}, driver',
      available: 'Seat {{seatNo}}, free',
      blocked: 'Seat {{seatNo}}, blocked',
      booked: 'Seat {{seatNo}}, taken',
      selected: 'Seat {{seatNo}}, selected',
    },
    kind: {
      driver: 'Driver',
      available: 'Free',
      blocked: 'Blocked',
      booked: 'Taken',
      selected: 'Yours',
    },
    years: {
      freshman: 'Freshman',
      sophomore: 'Sophomore',
      junior: 'Junior',
      senior: 'Senior',
      grad: 'Grad',
    },
  },
} as const;
