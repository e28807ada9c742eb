import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { addressesOf, ROUTES } from '../../test/support/routes';
import { listStoredMaps } from '../src/lib/maps/stored-maps';
import { addDeviceData } from './support/device-data';
import { expectSoundScreen, openScreen, signInAs, wipePhone } from './support/phone';

async function expectToRender(address) {
  await openScreen(address);
  expectSoundScreen();
  screen.unmount();
}

// Mocks remember their arguments, and through them every screen that was rendered.
afterEach(() => jest.clearAllMocks());

// The handler has months of training, and the admin has every role.
describe.each(['handler', 'admin'])('as the %s', (role) => {
  let session;
  beforeAll(async () => {
    session = await signInAs(role);
    await addDeviceData(session);
  });
  afterAll(wipePhone);

  it.each(ROUTES)('%s renders', async (route) => {
    const { store, userId } = session;
    const list = (kind) => (kind === 'storedMap' ? listStoredMaps(store) : store.list(kind));
    for (const address of await addressesOf(route, userId, list)) await expectToRender(address);
  });
});

describe('with no team and no data', () => {
  beforeAll(() => signInAs('solo'));
  afterAll(wipePhone);

  it.each(ROUTES)('%s renders', (route) => expectToRender(route.replace(/\[\w+\]/g, randomUUID())));
});
