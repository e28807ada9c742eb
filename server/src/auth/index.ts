import { lt } from 'drizzle-orm';
import type { Feature } from '../context';
import { attemptCounts, signInCodes, tokens } from '../db/schema';
import { emailRoutes } from './email-routes';
import { signInRoutes } from './sign-in-routes';
import { TOKEN_IDLE_LIMIT_MS } from './tokens';

export const auth: Feature = (app, context) => {
  const { db, jobs, now } = context;
  signInRoutes(app, context);
  emailRoutes(app, context);

  jobs.every('17 * * * *', 'forget_expired_sign_ins', async () => {
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now()));
    await db.delete(attemptCounts).where(lt(attemptCounts.resetsAt, now()));
    await db.delete(tokens).where(lt(tokens.lastUsedAt, now() - TOKEN_IDLE_LIMIT_MS));
  });
};
