import { pointOfEvent, type LatLon } from '@bringsel/core';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LogEntry } from '../../../lib/missions/use-log';
import { useSession } from '../../../lib/session/hooks';
import { MapLayout, type MapHandle } from '../../map';
import { useLatest } from '../../map/use-latest';
import { Inline, Labelled, RowGroup, Screen, Segmented, Sheet, useWideScreen } from '../../ui';
import { Briefing } from '../briefing';
import { EntrySheet, type EntryDraft } from '../log/entry-sheet';
import { EventRow } from '../log/event-row';
import { missionSurroundings } from '../mission-ground';
import type { MissionProps } from '../mission-route';
import { MissionTags } from '../mission-tags';
import { PersonnelList } from '../personnel/personnel-list';
import { useCommands } from '../use-commands';
import { CommandActions } from './command-actions';
import { CommandSettings } from './command-settings';
import { LogPanel } from './log-panel';
import { MapNotices } from './map-notices';
import { useShowRequests } from './show-on-map';
import { SituationMap } from './situation-map';
import { TeamPanel } from './team-panel';
import { TeamsPanel } from './teams-panel';
import { useSituation } from './use-situation';

const PANELS = [
  { value: 'teams', label: 'commandMap.teams' },
  { value: 'log', label: 'missionLog.short' },
  { value: 'personnel', label: 'personnel.short' },
  { value: 'briefing', label: 'missions.briefing' },
] as const;

export function CommandScreen({ parent, ...props }: MissionProps & { parent: string }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { mission, deployment } = props;
  const wide = useWideScreen();
  const commands = useCommands(mission);
  const situation = useSituation(props);
  const latest = useLatest(situation);
  const map = useRef<MapHandle>(null);
  const [panel, setPanel] = useState<(typeof PANELS)[number]['value']>('teams');
  const [teamId, setTeamId] = useState(useLocalSearchParams<{ team?: string }>().team);
  const [draft, setDraft] = useState<EntryDraft>();
  const [opened, setOpened] = useState<LogEntry>();
  const selected = situation.inField.find(({ team }) => team.id === teamId);
  const report = situation.log.find(({ kind, authorId }) => kind !== 'status' && authorId !== userId);
  const reportedAt = report && pointOfEvent(report);

  const show = useCallback((at: LatLon) => map.current?.flyTo(at), []);
  const showTeam = useCallback(
    (id: string) => {
      const { team, contact } = latest.current.inField.find((one) => one.team.id === id)!;
      const at = contact.radioPosition ?? contact.fix;
      setTeamId(id);
      setPanel('teams');
      if (team.areaPolygon) map.current?.fit(at ? [...team.areaPolygon, at] : team.areaPolygon);
      else if (at) show(at);
    },
    [latest, show],
  );

  useShowRequests(mission.id, situation.loaded, (id) => {
    const entry = situation.log.find((one) => one.id === id);
    const phone = situation.trails.find(({ key }) => key === (entry?.authorId ?? id));
    const at = (entry && pointOfEvent(entry)) ?? phone?.latest;
    if (deployment.teams.some((team) => team.id === id)) showTeam(id);
    if (entry) setPanel('log');
    if (at) show(at);
  });

  function showAll() {
    const { fit } = missionSurroundings(mission, deployment.teams);
    setTeamId(undefined);
    if (fit) map.current?.fit(fit);
  }

  function pressTeam(id: string | undefined) {
    setTeamId(id);
    if (id) setPanel('teams');
  }

  return (
    <Screen
      title={mission.title}
      parent={parent}
      layout="fill"
      actions={
        wide && (
          <Inline>
            <MissionTags mission={mission} />
            {commands && <CommandActions {...props} />}
          </Inline>
        )
      }
    >
      <MapLayout
        label={t('missions.command')}
        maxShare={commands ? 0.5 : 0.4}
        raiseOn={teamId}
        top={<MapNotices mission={mission} silent={situation.silent} />}
        map={
          <SituationMap
            ref={map}
            {...props}
            situation={situation}
            selected={selected?.team}
            onTeam={pressTeam}
            onEntry={setOpened}
            onDraft={setDraft}
          />
        }
      >
        <Segmented<typeof panel>
          options={PANELS.map(({ value, label }) => ({ value, label: t(label) }))}
          value={panel}
          onChange={setPanel}
        />
        {panel === 'teams' && selected && (
          <TeamPanel
            mission={mission}
            selected={selected}
            situation={situation}
            dogNames={deployment.dogNames}
            onDraft={setDraft}
            onBack={showAll}
          />
        )}
        {panel === 'teams' && !selected && wide && report && (
          <Labelled label={t('commandMap.latest')}>
            <RowGroup>
              <EventRow
                entry={{ ...report, photoUrl: null }}
                onPress={() => (reportedAt && !report.photoUrl ? show(reportedAt) : setOpened(report))}
              />
            </RowGroup>
          </Labelled>
        )}
        {panel === 'teams' && !selected && (
          <TeamsPanel {...props} situation={situation} onSelect={showTeam} onShow={show} />
        )}
        {panel === 'log' && (
          <LogPanel mission={mission} log={situation.log} onDraft={setDraft} onShow={show} />
        )}
        {panel === 'personnel' && <PersonnelList {...props} />}
        {panel === 'briefing' && <Briefing mission={mission} />}
        {panel === 'briefing' && commands && <CommandSettings mission={mission} />}
      </MapLayout>
      {draft && <EntrySheet {...props} draft={draft} onClose={() => setDraft(undefined)} />}
      {opened && (
        <Sheet title={t('recordTypes.missionEvent')} onClose={() => setOpened(undefined)}>
          <RowGroup>
            <EventRow entry={opened} />
          </RowGroup>
        </Sheet>
      )}
    </Screen>
  );
}
