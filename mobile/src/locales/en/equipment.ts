export const equipment = { recordTypes: { equipment: 'Equipment', reservation: 'Reservation' } };
