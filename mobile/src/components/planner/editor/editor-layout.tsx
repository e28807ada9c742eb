import { outlineOf, type Bounds, type LatLon } from '@bringsel/core';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '../../forms/confirm-discard';
import { MapLayout, type MapHandle, type MapViewProps, type MapViewState } from '../../map';
import { CoordinateSearch, useCoordinateSearch } from '../../places/coordinate-search';
import { useWideScreen } from '../../ui';
import { attempt } from './attempt';
import { EditorMap } from './editor-map';
import { AddingPanel } from './adding-panel';
import type { Activity, Editor } from './use-editor';
import { useShortcuts } from './use-shortcuts';

type Props = {
  editor: Editor;
  map: Omit<MapViewProps, 'ref'> & { ref: RefObject<MapHandle | null> };
  /** Edits one area, which has its name elsewhere and stays selected. */
  single?: boolean;
  /** While something else lies over the editor, the keys are not its own. */
  covered?: boolean;
  /** Floats under the search bar. */
  notice?: ReactNode;
  /** The panel, except while a shape is being added. */
  children: ReactNode;
};

const isWithin = (outline: LatLon[], [west, south, east, north]: Bounds) =>
  outline.every(({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east);

export function EditorLayout({ editor, map, single = false, covered, notice, children }: Props) {
  const { t } = useTranslation();
  const search = useCoordinateSearch(map.ref);
  const [seen, setSeen] = useState<MapViewState | null>(null);
  const shownFor = useRef<Activity>(null);
  const { activity, selected, sketch, history } = editor;
  const adds = activity.is === 'sketching' || activity.is === 'placing';
  const showsSearch = useWideScreen() || !selected;
  const addAtCenter = () => seen && editor.addAt(seen.center);

  /** A panel that grows must not hide what it is about. An outline that was not in full view before stays put. */
  function keepInSight({ bounds, zoom, byUser }: MapViewState) {
    if (byUser || search.result || !selected || shownFor.current === activity) return;
    const outline = outlineOf(selected);
    if (isWithin(outline, bounds)) return;
    shownFor.current = activity;
    if (selected.kind === 'points') map.ref.current?.flyTo(selected.shape);
    else if (activity.is === 'patterning') map.ref.current?.fit(outline);
    else if (seen && isWithin(outline, seen.bounds)) map.ref.current?.fit(outline, zoom);
  }

  function remove() {
    if (editor.sketchedCorners > 0) history.undo();
    else if (editor.corner !== null) editor.removeCorner();
    else if (selected && activity.is === 'editing' && !single) editor.remove(selected);
  }

  /** A swipe from the edge is easily made while drawing, and after a second one Undo is gone. */
  async function back() {
    if (editor.corner !== null) editor.select(selected);
    else if (editor.sketchedCorners === 0 || (await confirmDiscard())) editor.leave();
  }

  const mayLeave = !single && activity.is !== 'browsing';
  useShortcuts(
    covered
      ? {}
      : {
          undo: history.undo,
          redo: history.redo,
          remove: () => attempt(remove),
          ...(sketch && { finish: () => attempt(() => editor.put(sketch)) }),
          ...(adds && { addAtCenter: () => attempt(addAtCenter) }),
          ...(mayLeave && { leave: editor.leave }),
          ...((mayLeave || editor.corner !== null) && { back }),
        },
  );

  const addedKind = activity.is === 'placing' ? activity.kind : 'points';
  const addLabel = t(`planner.addHere.${sketch ? 'corner' : addedKind}`);
  const searchAction = adds || !single ? { icon: Plus, label: addLabel, onPress: editor.addAt } : undefined;

  return (
    <MapLayout
      label={t('planner.tools')}
      maxShare={activity.is === 'browsing' ? 0.36 : 0.58}
      raiseOn={activity.is}
      top={
        (showsSearch || notice) && (
          <>
            {showsSearch && <CoordinateSearch search={search} action={searchAction} />}
            {notice}
          </>
        )
      }
      map={
        <EditorMap
          {...map}
          editor={editor}
          seen={seen}
          selects={!single}
          markers={[...(map.markers ?? []), ...search.markers]}
          onViewChange={(view) => {
            setSeen(view);
            keepInSight(view);
            map.onViewChange?.(view);
          }}
        />
      }
    >
      {adds ? (
        <AddingPanel
          editor={editor}
          kind={sketch?.kind ?? addedKind}
          single={single}
          onAddAtCenter={addAtCenter}
        />
      ) : (
        children
      )}
    </MapLayout>
  );
}
