import { forbidden } from '../../refusal';
import type { RecordReader } from '../definition';

/** For what one person writes in another's name. */
export async function requireActiveMember(orgId: string, userId: string, records: RecordReader) {
  const seats = await records.find('membership', { orgId, userId, status: 'active' });
  if (seats.length === 0) throw forbidden();
}
