import type { Services } from '../../services';

export const createStoreBilling: Services['createBilling'] = () => ({});
