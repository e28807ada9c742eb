import { randomUUID } from 'node:crypto';
import { forbidden, isActiveAdmin, newOrganizationSchema, ROLES } from '@bringsel/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { countAttempt, type Limit } from '../auth/limits';
import type { App, Context } from '../context';
import { scopes } from '../db/schema';
import { asAdmin, organizationParams } from './as-admin';

const FOUNDINGS: Limit = { name: 'organizations', attempts: 20, minutes: 24 * 60 };

export function organizationRoutes(app: App, context: Context) {
  app.post(
    '/api/organizations',
    {
      schema: {
        summary: 'Founds an organization. Its founder gets every role.',
        body: newOrganizationSchema,
        response: { 200: z.object({ orgId: z.string() }) },
      },
    },
    async ({ userId, body: { id: orgId = randomUUID(), ...fields } }) => {
      await countAttempt(context, FOUNDINGS, userId);
      await context.records.transact(userId, async (records) => {
        if ((await records.find('membership', { orgId, userId })).some(isActiveAdmin)) return;
        // Users and organizations share one space of scope ids.
        if (await records.db.$count(scopes, eq(scopes.id, orgId))) throw forbidden();
        await records.save('organization', { ...fields, id: orgId, createdAt: records.now });
        await records.save('membership', { orgId, userId, roles: [...ROLES], status: 'active' });
      });
      return { orgId };
    },
  );

  app.delete(
    '/api/organizations/:orgId',
    {
      schema: {
        summary: 'Deletes an organization and all its records. Its members keep what is their own.',
        params: organizationParams,
      },
    },
    (request) =>
      asAdmin(context, request, async (records) => {
        // Access ends here. The records go in a job, as they do whenever the last member has left.
        for (const { id } of await records.find('membership', { ...request.params, status: 'active' })) {
          await records.update('membership', id, { status: 'removed' });
        }
        return {};
      }),
  );

  app.get(
    '/api/time-zones',
    {
      schema: {
        summary: 'The time zones that an organization can choose from. Phones have no such list.',
        response: { 200: z.array(z.string()) },
      },
    },
    () => Intl.supportedValuesOf('timeZone'),
  );
}
