import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { addDeviceData, addressesOf } from './support/addresses';
import { expectSoundScreen, openScreen, routeFiles, signInAs, wipePhone } from './support/phone';

const ROUTES = routeFiles
  .keys()
  .filter((file) => !/_layout|\+not-found/.test(file))
  .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

async function expectToRender(address) {
  await openScreen(address);
  expectSoundScreen();
  screen.unmount();
}

// The handler has months of training, and the admin has every role.
describe.each(['handler', 'admin'])('as the %s', (role) => {
  let session;
  beforeAll(async () => {
    session = await signInAs(role);
    await addDeviceData(session);
  });
  afterAll(wipePhone);

  it.each(ROUTES)('%s renders', async (route) => {
    for (const address of await addressesOf(route, session)) await expectToRender(address);
  });
});

describe('with no team and no data', () => {
  beforeAll(() => signInAs('solo'));
  afterAll(wipePhone);

  it.each(ROUTES)('%s renders', (route) => expectToRender(route.replace(/\[\w+\]/g, randomUUID())));
});
