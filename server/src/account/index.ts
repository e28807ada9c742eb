import type { Feature } from '../context';
import { signInSettingsRoutes } from './sign-in-settings';

export const account: Feature = (app, context) => {
  signInSettingsRoutes(app, context);
};
