import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { Avatar, Button, Column, ProgressBar, Row, RowGroup, Text } from '../ui';
import type { DogProgress } from './queries';

const SHOWN_AT_FIRST = 15;

export function ProgressLine({ progress: { steps, reachedCount, next } }: { progress: DogProgress }) {
  const { t } = useTranslation();
  const tally = t('programs.reachedOf', { reachedCount, total: steps.length });
  return (
    <Column gap="sm">
      <Text variant="note" tone="muted" numberOfLines={2}>
        {joinParts(tally, next ? t('programs.next', { title: next.title }) : t('programs.completed'))}
      </Text>
      <ProgressBar
        label={tally}
        share={next ? reachedCount / steps.length : 1}
        tone={next ? 'accent' : 'good'}
      />
    </Column>
  );
}

/** `namedBy` is what tells the rows apart. */
export function ProgressRows({
  all,
  namedBy,
  whenEmpty,
}: {
  all: DogProgress[];
  namedBy: 'dog' | 'program';
  whenEmpty: string;
}) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (all.length === 0) {
    return (
      <Text variant="compact" tone="muted">
        {whenEmpty}
      </Text>
    );
  }
  return (
    <RowGroup>
      {all.slice(0, limit).map((progress) => (
        <Row
          key={progress.id}
          title={progress[namedBy].name}
          icon={ListChecks}
          leading={
            namedBy === 'dog' ? <Avatar name={progress.dog.name} photoUrl={progress.dog.photoUrl} /> : null
          }
          onPress={() => router.push(`/programs/progress/${progress.id}`)}
        >
          <ProgressLine progress={progress} />
        </Row>
      ))}
      {all.length > limit && (
        <Button kind="quiet" label={t('common.seeAll')} onPress={() => setLimit(Infinity)} />
      )}
    </RowGroup>
  );
}
