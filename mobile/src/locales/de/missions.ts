import type * as English from '../en/missions';

export const missions: typeof English.missions = {
  recordTypes: {
    mission: 'Einsatz',
    assignment: 'Suchauftrag',
    assignmentStatus: 'Status eines Suchauftrags',
    checkIn: 'Anmeldung im Einsatz',
    positionSharing: 'Standortfreigabe',
    missionEvent: 'Tagebucheintrag',
    missionTrack: 'Track im Einsatz',
    missionSweep: 'Suchbreite',
    reviewNote: 'Notiz zur Nachbereitung',
  },
};
