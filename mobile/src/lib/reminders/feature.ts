import type { DeviceFeature } from '../session/app-session';

export const remindersFeature: DeviceFeature = { name: 'reminders' };
