import type { Drawing, MapPlan } from '@bringsel/core';
import { pick, throttle } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../../lib/session/hooks';

/** Each save is also a sync, so typing a name must not save every letter. */
const SAVE_EVERY_MS = 400;

type Edit = { drawing: Drawing; view: MapPlan['view'] };

/**
 * A plan's drawing, saved as it is edited. The view is saved only with an edit: were merely looking at a plan
 * a change, a phone without reception would overwrite what was drawn elsewhere meanwhile.
 */
export function useSavedDrawing(plan: MapPlan) {
  const { store } = useSession();
  const [edit, setEdit] = useState<Edit | null>(null);
  const [outcome, setOutcome] = useState<{ edit: Edit; savedAt?: number; error?: unknown }>();

  const save = useMemo(
    () =>
      throttle((next: Edit) => {
        store.update('mapPlan', plan.id, { ...next.drawing, view: next.view }).then(
          ({ updatedAt }) => setOutcome({ edit: next, savedAt: updatedAt }),
          (error) => setOutcome({ edit: next, error }),
        );
      }, SAVE_EVERY_MS),
    [store, plan.id],
  );
  useEffect(() => save.flush, [save]);

  const savedAt = outcome?.edit === edit ? outcome.savedAt : undefined;
  const unsaved = plan.updatedAt < (savedAt ?? Infinity) ? edit : null;

  function change(next: Edit) {
    setEdit(next);
    save(next);
  }

  return {
    drawing: unsaved?.drawing ?? pick(plan, ['areas', 'circles', 'points', 'lines', 'patterns']),
    isSaved: !unsaved,
    error: outcome?.error,
    change,
    saveNow: save.flush,
    retry: () => unsaved && change(unsaved),
  };
}
