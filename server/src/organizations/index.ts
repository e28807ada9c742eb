import type { Feature } from '../context';
import { followDepartures } from './departures';
import { defineInvitationMail } from './invitation-mail';
import { inviteRoute } from './invite-route';
import { joinRoutes } from './join-routes';
import { organizationRoutes } from './organization-routes';

export const organizations: Feature = (app, context) => {
  organizationRoutes(app, context);
  inviteRoute(app, context);
  joinRoutes(app, context);
  defineInvitationMail(context);
  followDepartures(context);
};
