import { membership } from './membership';
import { organization } from './organization';
import { session } from './session';

export * from './membership';
export * from './organization';
export * from './session';

export const teamRecords = { organization, membership, session };
