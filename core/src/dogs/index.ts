export * from './progress';
export * from './readiness';
export * from './reminders';
export * from './training-suggestions';
export * from './validity';
