import { alertAnswerSchema } from '@bringsel/core';
import type { Feature } from '../context';
import { announceAlerts } from './announcements';
import { forgetExpiredLinks } from './answer-links';
import { answerRoutes } from './answer-routes';
import { mailAlerts } from './mail-jobs';
import { followMeetingPoint } from './meeting-point';
import { pagerRoutes } from './pager-routes';
import { recordAnswer } from './record-answer';

export const alerts: Feature = async (app, context) => {
  announceAlerts(context);
  mailAlerts(context);
  followMeetingPoint(context);
  context.sockets.on('alert.respond', alertAnswerSchema, (answer, { userId }) =>
    recordAnswer(context, userId, answer),
  );
  context.jobs.every('17 3 * * *', 'forget_answer_links', () => forgetExpiredLinks(context));
  pagerRoutes(app, context);
  await answerRoutes(app, context);
};
