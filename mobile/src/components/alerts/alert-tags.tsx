import { useTranslation } from 'react-i18next';
import type { Stored } from '../../lib/db/reader';
import { SyncTag } from '../sync/sync-tag';
import { SEARCH_TYPE_ICONS } from '../training/search-type-icons';
import { Inline, Tag } from '../ui';

/** Without `all`, only what is out of the ordinary. */
export function AlertTags({ alert, all }: { alert: Stored<'alert'>; all?: boolean }) {
  const { t } = useTranslation();
  const { status, stoodDownAt, searchType, exercise, syncState } = alert;
  return (
    <Inline wrap gap="xs">
      {stoodDownAt !== null ? (
        <Tag label={t('alerts.stoodDown')} />
      ) : (
        all && <Tag label={t(`alerts.${status}`)} tone={status === 'open' ? 'signal' : 'muted'} />
      )}
      {exercise && <Tag label={t('alerts.exercise')} tone="caution" />}
      {all && <Tag label={t(`searchTypes.${searchType}`)} icon={SEARCH_TYPE_ICONS[searchType]} />}
      <SyncTag state={syncState} quiet />
    </Inline>
  );
}
