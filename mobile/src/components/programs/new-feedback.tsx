import type { Feedback } from '@bringsel/core';
import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../lib/db/hooks';
import { joinParts } from '../../lib/format';
import { useNameOf } from '../../lib/team/use-people';
import { useDogNameOf } from '../dogs/use-dogs';
import { Row, RowGroup, Section } from '../ui';
import { useUnreadFeedback } from './use-unread-feedback';

const SHOWN_AT_ONCE = 3;

/** Home's section of unread feedback. Without any, it shows nothing. */
export function NewFeedback() {
  const { t } = useTranslation();
  const unread = useUnreadFeedback();
  if (!unread?.length) return null;
  return (
    <Section title={t('feedback.new')}>
      <RowGroup>
        {unread.slice(0, SHOWN_AT_ONCE).map((feedback) => (
          <UnreadRow key={feedback.id} feedback={feedback} />
        ))}
      </RowGroup>
    </Section>
  );
}

function UnreadRow({ feedback: { trainingRecordId, trainerId, text } }: { feedback: Feedback }) {
  const nameOf = useNameOf();
  const dogNameOf = useDogNameOf();
  const { data: training } = useRecord('trainingRecord', trainingRecordId);
  return (
    <Row
      icon={MessageSquareText}
      title={joinParts(nameOf(trainerId), training && dogNameOf(training.dogId))}
      subtitle={text}
      onPress={() => router.push(`/training/${trainingRecordId}`)}
    />
  );
}
