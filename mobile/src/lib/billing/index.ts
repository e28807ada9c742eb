export { requirePremium } from './gate';
export { usePremium } from './hooks';
