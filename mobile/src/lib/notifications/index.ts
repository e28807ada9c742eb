export * from './local-notification';
export * from './notifier';
