import { useState } from 'react';

const MOST_STEPS = 200;

type Steps<State> = { past: State[]; future: State[]; group?: string; jumps: number };

/** Undo and redo over a state that lives elsewhere. */
export function useHistory<State>(present: State, show: (state: State) => void) {
  const [{ past, future, group, jumps }, setSteps] = useState<Steps<State>>({
    past: [],
    future: [],
    jumps: 0,
  });

  function jump(to: State | undefined, steps: Pick<Steps<State>, 'past' | 'future'>) {
    if (!to) return;
    setSteps({ ...steps, jumps: jumps + 1 });
    show(to);
  }

  return {
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    /** Changes with each undo and redo, so that fields can drop what was typed into them. */
    jumps,
    step(next: State, nextGroup?: string) {
      const continues = nextGroup !== undefined && nextGroup === group;
      setSteps({
        past: continues ? past : [...past, present].slice(-MOST_STEPS),
        future: [],
        group: nextGroup,
        jumps,
      });
      show(next);
    },
    undo: () => jump(past.at(-1), { past: past.slice(0, -1), future: [present, ...future] }),
    redo: () => jump(future[0], { past: [...past, present], future: future.slice(1) }),
  };
}
