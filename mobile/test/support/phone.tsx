import { join } from 'node:path';
import { format } from 'node:util';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { sqliteFiles } from '../../../test/support/sqlite-files';
import { startTranslations } from '../../src/lib/i18n';
import { queryClient } from '../../src/lib/query-client';
import { authApi } from '../../src/lib/session/chosen-server';
import { completeSignIn, signOut, startSessions } from '../../src/lib/session/lifecycle';
import { currentSession } from '../../src/lib/session/state';
import { en } from '../../src/locales/en';
import { realServices } from '../../src/real-services';
import { fixedUserAuth, memoryRealtime } from './stand-ins';

const PATIENCE = { timeout: 60_000 };
const WINDOW = { x: 0, y: 0, width: 390, height: 844 };

const FAULT_TEXTS = [en.shell.crashed, en.shell.notFound, en.common.loadFailed, en.errors.unexpected];
const RAW_VALUE = new RegExp(`^(${Object.keys(en).join('|')})\\.\\w[\\w.]*$|{{|undefined|NaN|Invalid Date`);

export const sampleServer = JSON.parse(process.env.SAMPLE_SERVER);
const routeFiles = getMockContext(join(__dirname, '../../app'));

const loggedErrors = [];
jest.spyOn(console, 'error').mockImplementation((...parts) => loggedErrors.push(format(...parts)));
startTranslations();
// Sync and the recorder change screens by themselves, which React would report as missing `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

/** The app as a phone starts it, signed out. Whoever signs in becomes the test login with this role. */
export const startPhone = (role, services = {}) =>
  startSessions({
    ...realServices,
    defaultServerUrl: sampleServer.url,
    createAuthApi: () => fixedUserAuth(sampleServer.logins[role]),
    connectRealtime: memoryRealtime,
    databaseFiles: sqliteFiles(),
    ...services,
  });

/** Resolves to the session, once the sync engine has filled SQLite from the sample server. */
export async function signInAs(role, services = {}) {
  await startPhone(role, services);
  await completeSignIn(await authApi().signIn({}));
  const session = await currentSession();
  session.realtime.connect();
  await session.sync.syncNow();
  return session;
}

export const wipePhone = () => act(() => signOut({ evenUnsent: true }));

const hostViews = (matches) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && matches(node));

/** Waits until nothing is loading. Maps and charts draw only once they are told their size, as a phone would. */
export async function settle() {
  const measured = new Set();
  const isUnmeasured = (view) => view.props.onLayout && !measured.has(view);
  do {
    for (const view of hostViews(isUnmeasured)) {
      measured.add(view);
      fireEvent(view, 'layout', { nativeEvent: { layout: WINDOW }, persist() {} });
    }
    let calmChecks = 0;
    await waitFor(() => {
      const loading = queryClient.isFetching() + screen.queryAllByLabelText('Loading').length;
      calmChecks = loading === 0 ? calmChecks + 1 : 0;
      // One answer often sets off the next query.
      if (calmChecks < 3) throw new Error('The screen is still loading');
    }, PATIENCE);
  } while (hostViews(isUnmeasured).length > 0);
}

export async function openScreen(address) {
  render(<ExpoRoot context={routeFiles} location={address} />);
  await settle();
}

export function expectSoundScreen() {
  expect(loggedErrors.splice(0)).toEqual([]);
  const texts = hostViews(() => true).flatMap(({ type, children }) =>
    children.filter((child) => typeof child === 'string').map((text) => ({ text, holder: type })),
  );
  expect(texts).not.toEqual([]);
  expect(texts.filter(({ text }) => FAULT_TEXTS.includes(text) || RAW_VALUE.test(text))).toEqual([]);
  // A browser shows a string outside `Text`. A phone does not.
  expect(texts.filter(({ holder }) => holder !== 'Text')).toEqual([]);
}

export async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }, PATIENCE));
}

export const findText = (words) => screen.findAllByText(words, {}, PATIENCE);
