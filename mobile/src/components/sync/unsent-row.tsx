import { useTranslation } from 'react-i18next';
import { describeError } from '../../lib/describe-error';
import { joinParts } from '../../lib/format';
import { useSession } from '../../lib/session/hooks';
import { discardRefused, retryRefused } from '../../lib/sync/outbox';
import type { UnsentItem } from '../../lib/sync/unsent';
import { useFormat } from '../../lib/use-format';
import { Button, Column, confirm, Inline, Row, Text } from '../ui';
import { SyncTag } from './sync-tag';

const NAMING_FIELDS = ['name', 'title', 'displayName', 'text', 'vaccine', 'notes'];

export function UnsentRow({ item: { type, record, deleted, refusal } }: { item: UnsentItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useSession();
  const kind = t(`recordTypes.${type}`);
  const name = NAMING_FIELDS.map((field) => record[field]).find(
    (value) => typeof value === 'string' && value !== '',
  );
  const key = { type, id: record.id };

  async function discard() {
    const question = {
      title: t('sync.discardTitle'),
      text: t('sync.discardText'),
      confirmLabel: t('common.discard'),
    };
    if (await confirm({ ...question, destructive: true }))
      await store.transact((records) => discardRefused(records, key));
  }

  return (
    <Row
      title={name ? String(name) : kind}
      subtitle={joinParts(!!name && kind, deleted && t('sync.deleted'), format.dayAndTime(record.updatedAt))}
      tag={!refusal && <SyncTag state="local" />}
    >
      {refusal && (
        <Column gap="sm">
          <Text variant="compact" tone="danger">
            {describeError(refusal)}
          </Text>
          <Inline wrap>
            <Button
              kind="plain"
              label={t('common.retry')}
              onPress={() => store.transact((records) => retryRefused(records, key))}
            />
            <Button kind="danger" label={t('common.discard')} onPress={discard} />
          </Inline>
        </Column>
      )}
    </Row>
  );
}
