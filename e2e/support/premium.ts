import { button } from './fixtures';

export { grantPremium } from '../../server/src/billing';

/** On an open paywall, in the build with stand-ins. */
export async function buyPremium(page) {
  await button(page, 'Subscribe').click();
  await button(page, 'Pay').click();
}
