import { drawingExtent, outlineOf, shapesOf, type MapPlan } from '@bringsel/core';
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaywallRequest } from '../../lib/billing/gate';
import { useTabCloseWarning } from '../../lib/browser-tab';
import type { Stored } from '../../lib/db/reader';
import { describeError } from '../../lib/describe-error';
import { useSession } from '../../lib/session/hooks';
import { confirmDiscard } from '../forms/confirm-discard';
import type { MapHandle } from '../map';
import { SyncTag } from '../sync/sync-tag';
import { IconButton, Notice, Screen, showError, showToast } from '../ui';
import { shapeId } from './drawing-overlays';
import { EditorLayout } from './editor/editor-layout';
import { HistoryButtons } from './editor/history-buttons';
import { PatternPanel } from './editor/pattern-panel';
import { ShapePanel } from './editor/shape-panel';
import { ToolTiles } from './editor/tool-tiles';
import { useEditor } from './editor/use-editor';
import { importGpx } from './import-gpx';
import { PlanContents } from './plan-contents';
import { PlanDetailsSheet } from './plan-details-sheet';
import { useSavedDrawing } from './use-saved-drawing';

export function PlanEditor({ plan }: { plan: Stored<'mapPlan'> }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const navigation = useNavigation();
  const map = useRef<MapHandle>(null);
  const view = useRef<MapPlan['view']>(plan.view);
  const [opening] = useState(() => ({ view: plan.view, fit: drawingExtent(plan) }));
  const [showsDetails, setShowsDetails] = useState(false);
  const showsPaywall = usePaywallRequest(({ request }) => !!request);
  const covered = !useIsFocused() || showsDetails || showsPaywall;

  const { drawing, isSaved, error, change, saveNow, retry } = useSavedDrawing(plan);
  const editor = useEditor(drawing, (next) => change({ drawing: next, view: view.current }));
  const { activity, selected, history } = editor;

  useEffect(saveNow, [saveNow, activity.is]);
  useTabCloseWarning(editor.sketchedCorners > 0 || !isSaved);
  usePreventRemove(editor.sketchedCorners > 0 || !!error, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  async function addFile() {
    const imported = await importGpx(drawing);
    if (!imported) return;
    view.current = null;
    editor.change(imported.drawing);
    map.current?.fit(imported.extent);
    showToast(imported.summary);
  }

  const panelKey = selected && `${shapeId(selected)} ${history.jumps}`;
  return (
    <Screen
      title={plan.name}
      parent="/map"
      layout="fill"
      actions={
        <>
          <HistoryButtons history={history} />
          <IconButton icon={Ellipsis} label={t('planner.details')} onPress={() => setShowsDetails(true)} />
        </>
      }
    >
      <EditorLayout
        editor={editor}
        covered={covered}
        notice={
          !!error && (
            <Notice
              tone="danger"
              title={t('planner.unsaved')}
              text={describeError(error)}
              action={{ label: t('common.retry'), onPress: retry }}
            />
          )
        }
        map={{
          ...opening,
          ref: map,
          sourceId: plan.mapId,
          onSourceChange: (mapId) => store.update('mapPlan', plan.id, { mapId }).catch(showError),
          onViewChange: (seen) => (view.current = seen),
        }}
      >
        {activity.is === 'patterning' && selected?.kind === 'areas' && (
          <PatternPanel
            key={panelKey}
            editor={editor}
            area={selected.shape}
            onDone={() => editor.select(null)}
          />
        )}
        {activity.is === 'editing' && selected && (
          <ShapePanel key={panelKey} editor={editor} placed={selected} />
        )}
        {activity.is === 'browsing' && (
          <>
            <ToolTiles onChoose={editor.startTool} />
            <PlanContents
              plan={{ ...plan, ...drawing }}
              hint={shapesOf(drawing).length === 0 ? t('planner.emptyPlan') : undefined}
              state={<SyncTag state={isSaved ? plan.syncState : 'local'} />}
              onFit={(extent) => map.current?.fit(extent)}
              onImport={addFile}
              onSelect={(placed) => {
                editor.select(placed);
                map.current?.fit(outlineOf(placed));
              }}
            />
          </>
        )}
      </EditorLayout>
      {showsDetails && <PlanDetailsSheet plan={plan} onClose={() => setShowsDetails(false)} />}
    </Screen>
  );
}
