import { EVERYONE, TEAM } from './world';

export const NOBODY = [];
export const HANDLER = ['handler'];
export const WITH_TRAINER = ['handler', 'trainer'];
export const WITH_COMMANDER = ['handler', 'commander'];
export const ON_MISSION = ['handler', 'searcher', 'commander'];

export const only = (role) => ({ author: role, make: [role], change: [role] });
export const PRIVATE = { ...only('handler'), read: HANDLER };
export const ANYONES_OWN = { ...PRIVATE, make: EVERYONE };
export const MEMBERS_OWN = { ...PRIVATE, read: TEAM, make: TEAM };

/** A personal record, whose `rights` the training module widens. */
export const openedByTraining = (rights, wider) => ({
  ...rights,
  ...wider,
  module: 'training',
  withoutModule: rights,
});

export const row = (type, what, fields, edit, rights) => ({ type, what, fields, edit, ...rights });
export const inModule = (module, rows) => rows.map((entry) => ({ ...entry, module }));
