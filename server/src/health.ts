import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from './context';

export const health: Feature = (app, { db }) => {
  app.get(
    '/health',
    {
      config: { public: true },
      logLevel: 'warn',
      schema: {
        summary: 'Answers 200 while the database does.',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  );
};
