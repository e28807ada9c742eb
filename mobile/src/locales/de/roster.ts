import type * as English from '../en/roster';

export const roster: typeof English.roster = {
  recordTypes: { availability: 'Verfügbarkeit', dutySlot: 'Dienst', dutySignup: 'Diensteintrag' },
};
