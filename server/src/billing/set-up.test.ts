import { execFile } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { FREE_TIER } from '@bringsel/core';
import { describe, expect, it } from 'vitest';
import { certificateChain } from '../../test/certificate-chain';
import { serverForTests } from '../../test/server-for-tests';
import { parseSettings } from '../settings';
import { parseCommand, runCommand } from './operator-commands';
import { createStores } from './stores';

const storesWith = (environment) =>
  createStores(
    parseSettings({ DATABASE_URL: 'postgres://unused', SMTP_URL: 'smtp://unused', ...environment }),
  );
const server = await serverForTests({ services: { stores: storesWith({}) } });
const entitlementOf = async (user) => (await user.get('/api/billing/entitlement')).body;

describe('the stores of a production server', () => {
  async function file(name, content) {
    await writeFile(join(server.settings.DATA_DIR, name), content);
    return join(server.settings.DATA_DIR, name);
  }

  it.each(['apple', 'google', 'sandbox', 'constructor'])(
    'grant nothing for %s without keys',
    async (store) => {
      const user = await server.addUser();
      const reply = await user.post('/api/billing/purchases', { store, receipt: `${user.id}/yearly` });
      expect(reply.body.code).toBe('store_not_set_up');
      expect((await user.get('/api/billing/shop')).body.stores).toEqual([]);
      expect(await entitlementOf(user)).toEqual(FREE_TIER);
    },
  );

  it('are read from the files as Apple and Google hand them out', async () => {
    const pem = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    });
    const stores = storesWith({
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'key',
      APPLE_KEY_FILE: await file('key.p8', pem),
      APPLE_ROOT_CERTIFICATE_FILE: await file('root.cer', (await certificateChain()).root.raw),
      GOOGLE_SERVICE_ACCOUNT_FILE: await file(
        'play.json',
        JSON.stringify({ client_email: 'a@b', private_key: pem }),
      ),
    });
    expect([...stores.keys()]).toEqual(['apple', 'google']);
  });

  it('stop the start with the name of a missing or unreadable setting', async () => {
    expect(() => storesWith({ APPLE_KEY_ID: 'key' })).toThrow(
      /also needs APPLE_ISSUER_ID and APPLE_KEY_FILE/,
    );
    const GOOGLE_SERVICE_ACCOUNT_FILE = await file('other.json', 'a secret');
    expect(() => storesWith({ GOOGLE_SERVICE_ACCOUNT_FILE })).toThrow(
      /^GOOGLE_SERVICE_ACCOUNT_FILE: (?!.*secret)/,
    );
  });
});

describe('the operator command', () => {
  const run = async (...args) => runCommand(server.context, parseCommand(args));

  it('grants Premium from a process of its own, and open apps hear of it', async () => {
    const user = await server.addUser();
    const browser = await user.connect();
    const { DATABASE_URL, SMTP_URL, DATA_DIR } = server.settings;
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [
        '--import',
        import.meta.resolve('tsx'),
        join(import.meta.dirname, '../operator.ts'),
        'grant-premium',
        user.email,
      ],
      { cwd: DATA_DIR, env: { DATABASE_URL, SMTP_URL } },
    );
    expect(stdout).toBe(`${user.email} has Premium with no end.\n`);
    expect(await entitlementOf(user)).toMatchObject({ premium: true, expiresAt: null, source: 'operator' });
    await expect.poll(() => browser.received('entitlement.changed')).toHaveLength(1);
  });

  it('grants to a pasted list until a day, lists and revokes', async () => {
    const [anna, jonas] = [await server.addUser(), await server.addUser()];
    await run('grant-premium', `${anna.email.toUpperCase()},`, jonas.email, '--until', '2099-06-30');
    expect(await entitlementOf(anna)).toMatchObject({ expiresAt: Date.parse('2099-06-30T23:59:59Z') });
    expect(await run('list-premium')).toContain(`${jonas.email}\toperator\tuntil 2099-06-30`);

    expect(await run('revoke-premium', jonas.email)).toContain('no longer has a grant');
    expect(await entitlementOf(jonas)).toEqual(FREE_TIER);
    expect(await run('list-premium')).not.toContain(jonas.email);
  });

  it('changes nothing if an address, the day or the command is wrong', async () => {
    const user = await server.addUser();
    await expect(run('grant-premium', user.email, 'typo@example.org')).rejects.toThrow(/confirmed typo@/);
    await expect(run('grant-premium', user.email, '--until', '31.12.2099')).rejects.toThrow(/such as/);
    await expect(run('grant-premium', user.email, '--until', '2020-01-01')).rejects.toThrow(/has passed/);
    await expect(run('grant', user.email)).rejects.toThrow(/^Usage/);
    await expect(run('--help')).rejects.toThrow(/^Usage/);
    expect(await entitlementOf(user)).toEqual(FREE_TIER);
  });
});
