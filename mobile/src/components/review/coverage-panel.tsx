import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasRole } from '../../lib/session/hooks';
import { Card, EmptyView, Loaded, Notice, Row, Section, Text } from '../ui';
import { AssignmentResult, TrackLines } from './assignment-result';
import { SweepWidthSheet } from './sweep-width-sheet';
import type { Review } from './use-review';
import { useReviewWords } from './use-review-words';

type Props = { review: Review; selectedId: string | null; onSelect(assignmentId: string | null): void };

export function CoveragePanel({ review, selectedId, onSelect }: Props) {
  const { t } = useTranslation();
  const words = useReviewWords(review);
  const { mission, assignments, tracks, looseTracks } = review;
  const isCommander = useHasRole(mission.orgId, 'commander', 'operations');
  const [setsWidth, setSetsWidth] = useState(false);
  const missingCount = tracks.filter(({ pointCount }) => pointCount === 0).length;
  return (
    <>
      <Card flush>
        <Row
          icon={MoveHorizontal}
          title={t('review.sweepWidth')}
          subtitle={t('review.notCleared')}
          trailing={<Text variant="strong">{words.width}</Text>}
          onPress={isCommander ? () => setSetsWidth(true) : undefined}
        />
      </Card>
      <Loaded<unknown> query={review.deployment.data ? review.trackQuery : review.deployment}>
        {() => (
          <>
            {missingCount > 0 && (
              <Notice tone="caution" text={t('review.tracksMissing', { count: missingCount })} />
            )}
            {assignments.length === 0 && (
              <EmptyView
                icon={ClipboardList}
                title={t('review.noAssignments')}
                text={t('review.noAssignmentsHint')}
              />
            )}
            {assignments.map((assignment) => (
              <AssignmentResult
                key={assignment.id}
                assignment={assignment}
                percent={review.gaps.percentOf(assignment.id)}
                words={words}
                selected={assignment.id === selectedId}
                onPress={() => onSelect(assignment.id === selectedId ? null : assignment.id)}
              />
            ))}
            {looseTracks.length > 0 && (
              <Section title={t('review.looseTracks')}>
                <Card>
                  <TrackLines tracks={looseTracks} words={words} />
                </Card>
              </Section>
            )}
          </>
        )}
      </Loaded>
      {setsWidth && (
        <SweepWidthSheet
          missionId={mission.id}
          sweepWidthM={review.sweepWidthM}
          onClose={() => setSetsWidth(false)}
        />
      )}
    </>
  );
}
