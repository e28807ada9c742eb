import type * as English from '../en/team';

export const team: typeof English.team = {
  recordTypes: {
    invitation: 'Einladung',
    sessionAnswer: 'Antwort auf einen Termin',
    attendance: 'Anwesenheit',
    program: 'Programm',
    enrollment: 'Teilnahme am Programm',
    reachedMilestone: 'Erreichter Meilenstein',
    feedback: 'Feedback',
    feedbackReceipt: 'Feedback als gelesen markiert',
  },
};
