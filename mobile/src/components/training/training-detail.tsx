import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMayWrite, useRecord } from '../../lib/db/hooks';
import type { Stored } from '../../lib/db/reader';
import { joinParts } from '../../lib/format';
import { useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { FeedbackSection } from '../programs/feedback-section';
import { RemoveButton } from '../sync/remove-button';
import { SyncTag } from '../sync/sync-tag';
import {
  Avatar,
  Button,
  Card,
  Column,
  Figures,
  goBack,
  IconButton,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
  Written,
} from '../ui';
import { describeConditions } from './describe-conditions';
import { RESULT_TONES } from './result-tag';
import { ScoreSheet } from './score-sheet';
import { TrainingTracks } from './training-tracks';

export function TrainingDetail({ training }: { training: Stored<'trainingRecord'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = training.handlerId === useSession().userId;
  const conditions = describeConditions(training, format);
  const { id, type, notes, nextFocus } = training;
  return (
    <Screen
      title={t(`searchTypes.${type}`)}
      parent="/training"
      actions={
        isOwn && (
          <IconButton
            icon={Pencil}
            label={t('training.edit')}
            onPress={() => router.push(`/training/${id}/edit`)}
          />
        )
      }
    >
      <Column>
        <WhoAndWhen training={training} isOwn={isOwn} />
        <Outcome training={training} isOwn={isOwn} />
      </Column>
      <Written title={t('common.notes')} text={notes} />
      <Written title={t('training.nextFocus')} text={nextFocus} />
      <TrainingTracks training={training} isOwn={isOwn} />
      {conditions.length > 0 && (
        <Section title={t('training.conditions')}>
          <Card>
            <Figures figures={conditions} perRow={2} />
          </Card>
        </Section>
      )}
      <FeedbackSection training={training} />
      {isOwn && (
        <RemoveButton
          type="trainingRecord"
          id={id}
          label={t('training.delete')}
          message={t('training.deleted')}
          onRemoved={() => goBack('/training')}
        />
      )}
    </Screen>
  );
}

type PartProps = { training: Stored<'trainingRecord'>; isOwn: boolean };

function WhoAndWhen({ training, isOwn }: PartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const { data: dog } = useRecord('dog', training.dogId);
  const { data: session } = useRecord('session', training.sessionId);
  const dogName = dog?.name ?? t('common.dog');
  return (
    <RowGroup>
      <Row
        leading={<Avatar name={dogName} photoUrl={dog?.photoUrl} />}
        title={joinParts(dogName, !isOwn && nameOf(training.handlerId))}
        subtitle={format.dayAndTime(training.date)}
        tag={<SyncTag state={training.syncState} quiet />}
        onPress={dog ? () => router.push(`/dogs/${dog.id}`) : undefined}
      />
      {session && (
        <Row
          icon={CalendarDays}
          title={session.title}
          subtitle={t('recordTypes.session')}
          onPress={() => router.push(`/sessions/${session.id}`)}
        />
      )}
    </RowGroup>
  );
}

function Outcome({ training, isOwn }: PartProps) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const mayScore = useMayWrite('trainingRecord', training) && !isOwn;
  const [scoring, setScoring] = useState(false);
  const { result, difficulty, score, assessorId } = training;
  return (
    <Card>
      <Figures
        figures={[
          { label: t('training.result'), value: t(`training.results.${result}`), tone: RESULT_TONES[result] },
          { label: t('training.difficulty'), value: t('training.difficultyOf', { level: difficulty }) },
          { label: t('training.score'), value: String(score ?? '–') },
        ]}
      />
      {score !== null && (
        <Text variant="note" tone="muted">
          {t('training.scoreBy', { name: nameOf(assessorId) })}
        </Text>
      )}
      {mayScore && <Button kind="plain" label={t('training.giveScore')} onPress={() => setScoring(true)} />}
      {scoring && <ScoreSheet training={training} onClose={() => setScoring(false)} />}
    </Card>
  );
}
