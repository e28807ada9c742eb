export * from './progress';
export * from './reminders';
export * from './training-suggestions';
export * from './validity';
