import { feedback, feedbackReceipt } from './feedback';
import { invitation } from './invitation';
import { membership } from './membership';
import { organization } from './organization';
import { enrollment, program, reachedMilestone } from './program';
import { attendance, session, sessionAnswer } from './session';

export * from './feedback';
export * from './invitation';
export * from './invitation-input';
export * from './membership';
export * from './organization';
export * from './program';
export * from './session';
export * from './wall-clock';

export const teamRecords = {
  organization,
  membership,
  invitation,
  session,
  sessionAnswer,
  attendance,
  program,
  enrollment,
  reachedMilestone,
  feedback,
  feedbackReceipt,
};
