export { isPremium } from './entitlement';
export { requirePremium } from './gate';
export { usePremium } from './hooks';
