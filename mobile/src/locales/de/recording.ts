import type * as English from '../en/recording';

export const recording: typeof English.recording = {
  errors: {
    damaged_points: 'Die Punkte dieses Tracks lassen sich nicht lesen.',
    other_writer: 'Ein anderes Gerät hat für diesen Track schon andere Punkte gesendet.',
    points_pending:
      'Die Punkte liegen noch auf dem Gerät, das sie aufgezeichnet hat. Sie erscheinen, sobald es Verbindung hat.',
  },
};
