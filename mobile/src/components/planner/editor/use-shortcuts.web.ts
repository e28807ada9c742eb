import { useEffect, useEffectEvent } from 'react';
import type { Shortcut, ShortcutHandlers } from './shortcuts';

const ANYWHERE: Record<string, Shortcut> = { Delete: 'remove', Backspace: 'remove', Escape: 'leave' };

/** Elsewhere these keys press the control that has the focus. */
const ON_THE_MAP: Record<string, Shortcut> = { Enter: 'finish', ' ': 'addAtCenter' };

function shortcutOf({ key, ctrlKey, metaKey, shiftKey, target }: KeyboardEvent): Shortcut | undefined {
  const focused = target as Element;
  if (focused.matches('input, textarea')) return undefined;
  if (!ctrlKey && !metaKey)
    return ANYWHERE[key] ?? (focused.matches('canvas, body') ? ON_THE_MAP[key] : undefined);
  if (key.toLowerCase() === 'z') return shiftKey ? 'redo' : 'undo';
  return key === 'y' ? 'redo' : undefined;
}

export function useShortcuts(handlers: ShortcutHandlers) {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const shortcut = shortcutOf(event);
    if (!shortcut || !handlers[shortcut]) return;
    event.preventDefault();
    handlers[shortcut]();
  });
  useEffect(() => {
    const listening = new AbortController();
    window.addEventListener('keydown', (event) => onKey(event), { signal: listening.signal });
    return () => listening.abort();
  }, []);
}
