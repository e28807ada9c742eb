import { boundsOf, pointOfEvent, type Mission } from '@bringsel/core';
import dayjs from 'dayjs';
import Printer from 'lucide-react-native/icons/printer';
import { memo, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LogEntry } from '../../lib/missions';
import { useFormat } from '../../lib/use-format';
import { floatingShadow, space } from '../../theme';
import { MapLayout, type MapHandle } from '../map';
import { EventRow } from '../missions/log/event-row';
import { ReplaySlider } from '../trails/replay-slider';
import { Card, IconButton, Notice, Screen, Segmented, Sheet, useWideScreen } from '../ui';
import { CoveragePanel } from './coverage-panel';
import { NotesPanel } from './notes-panel';
import { PersonnelPanel } from './personnel-panel';
import { ReportPrinter } from './report-printer';
import { groundOf } from './review-geometry';
import { ReviewMap } from './review-map';
import { TimelinePanel } from './timeline-panel';
import { useReview, type Review } from './use-review';

const VIEWS = ['coverage', 'timeline', 'personnel', 'notes'] as const;

// A replay renders the screen ten times a second, and the panels have no part in it.
const Coverage = memo(CoveragePanel);
const Timeline = memo(TimelinePanel);
const Personnel = memo(PersonnelPanel);
const Notes = memo(NotesPanel);

export const MissionReview = ({ mission }: { mission: Mission }) => (
  <ReviewScreen review={useReview(mission)} />
);

/** From the first step or report in the field to the last. */
function replaySpan({ tracks, entries }: Review) {
  const times = [
    ...tracks.flatMap(({ span }) => (span ? [span.from, span.to] : [])),
    ...entries.filter(pointOfEvent).map(({ happenedAt }) => happenedAt),
  ];
  const [from, to] = [Math.min(...times), Math.max(...times)];
  return from < to ? { from, to } : null;
}

function ReviewScreen({ review }: { review: Review }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWideScreen();
  const map = useRef<MapHandle>(null);
  const [view, setView] = useState<(typeof VIEWS)[number]>('coverage');
  const [time, setTime] = useState<number | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [opened, setOpened] = useState<LogEntry | null>(null);
  const [printing, setPrinting] = useState(false);
  const { mission, assignments } = review;

  const showAssignment = useCallback(
    (id: string | null) => {
      setSelectedId(id);
      const shown = assignments.filter((assignment) => id === null || assignment.id === id);
      const bounds = boundsOf(
        groundOf(
          shown,
          shown.flatMap(({ tracks }) => tracks),
        ),
      );
      if (bounds) map.current?.fit(bounds);
    },
    [assignments],
  );

  const showMoment = useCallback((entry: LogEntry) => {
    const at = pointOfEvent(entry);
    if (at) map.current?.flyTo(at);
    setTime(entry.happenedAt);
  }, []);

  const span = replaySpan(review);
  const moment = span && time !== null && time < span.to ? time : null;
  const slider = span && (
    <ReplaySlider
      {...span}
      value={moment ?? span.to}
      valueText={dayjs(moment ?? span.to).format('ddd LT')}
      onChange={(next) => setTime(next < span.to ? next : null)}
    />
  );

  return (
    <Screen
      title={t('review.titleOf', { title: mission.title })}
      parent="/missions"
      layout="fill"
      actions={
        <IconButton
          icon={Printer}
          label={t('review.print')}
          disabled={printing || !review.isComplete}
          onPress={() => setPrinting(true)}
        />
      }
    >
      {printing && <ReportPrinter review={review} onDone={() => setPrinting(false)} />}
      <MapLayout
        label={t('review.title')}
        top={wide && slider && <Card style={styles.floating}>{slider}</Card>}
        map={
          <ReviewMap
            ref={map}
            review={review}
            time={moment}
            selectedId={selectedId}
            onSelect={setSelectedId}
            onOpenEntry={setOpened}
          />
        }
      >
        {!wide && slider}
        <Segmented
          options={VIEWS.map((value) => ({ value, label: t(`review.views.${value}`) }))}
          value={view}
          onChange={(chosen) => {
            setView(chosen);
            // The gaps are those at the end, so a replay hides them.
            if (chosen === 'coverage') setTime(null);
          }}
        />
        {mission.status !== 'closed' && <Notice text={t('review.stillRunning')} />}
        {view === 'coverage' && (
          <Coverage review={review} selectedId={selectedId} onSelect={showAssignment} />
        )}
        {view === 'timeline' && <Timeline review={review} onShow={showMoment} />}
        {view === 'personnel' && <Personnel review={review} />}
        {view === 'notes' && <Notes review={review} />}
      </MapLayout>
      {opened && (
        <Sheet title={format.date(opened.t)} onClose={() => setOpened(null)}>
          <Card flush>
            <EventRow entry={opened} />
          </Card>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floating: { paddingVertical: space.sm, paddingLeft: space.sm, ...floatingShadow },
});
