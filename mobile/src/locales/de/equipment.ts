import type * as English from '../en/equipment';

export const equipment: typeof English.equipment = {
  recordTypes: { equipment: 'Ausrüstung', reservation: 'Reservierung' },
};
