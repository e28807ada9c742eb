export const roster = {
  recordTypes: { availability: 'Availability', dutySlot: 'Duty', dutySignup: 'Duty sign-up' },
};
