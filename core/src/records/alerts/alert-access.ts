import type { RecordReader, Reference } from '../definition';
import { toMember, toRole, type Grant } from '../grants';

export const TO_ALERT_AND_MEMBER: Record<'alertId' | 'userId', Reference> = {
  alertId: { to: 'alert', onDelete: 'cascade' },
  userId: { to: 'user', onDelete: 'cascade' },
};

export async function memberAndCommanders(
  { alertId, userId }: { alertId: string; userId: string },
  records: RecordReader,
): Promise<Grant[]> {
  const alert = await records.get('alert', alertId);
  if (!alert) return [];
  return [toMember(alert.orgId, userId, 'operations'), toRole(alert.orgId, 'commander', 'operations')];
}
