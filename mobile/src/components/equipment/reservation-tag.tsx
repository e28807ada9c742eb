import { useTranslation } from 'react-i18next';
import type { Stored } from '../../lib/db/reader';
import { Tag } from '../ui';

/** Only the server knows whether someone else was first, so until it has answered a reservation is pending. */
export function ReservationTag({ reservation: { syncState } }: { reservation: Stored<'reservation'> }) {
  const { t } = useTranslation();
  if (syncState === 'synced') return null;
  return syncState === 'local' ? (
    <Tag tone="caution" label={t('equipment.pending')} />
  ) : (
    <Tag tone="danger" label={t('equipment.refused')} />
  );
}
