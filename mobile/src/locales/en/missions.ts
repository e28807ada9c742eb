export const missions = {
  recordTypes: {
    mission: 'Mission',
    assignment: 'Assignment',
    assignmentStatus: 'Status of an assignment',
    checkIn: 'Check-in',
    positionSharing: 'Position sharing',
    missionEvent: 'Log entry',
    missionTrack: 'Track on a mission',
    missionSweep: 'Sweep width',
    reviewNote: 'Review note',
  },
};
