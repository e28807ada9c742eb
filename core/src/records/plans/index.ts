import { mapPlan } from './map-plan';

export * from './map-plan';

export const planRecords = { mapPlan };
