import type { Feature } from '../context';
import { accountDeletion } from './deletion';
import { dataExport } from './export';
import { signInSettingsRoutes } from './sign-in-settings';

export const account: Feature = (app, context) => {
  signInSettingsRoutes(app, context);
  dataExport(app, context);
  accountDeletion(app, context);
};
