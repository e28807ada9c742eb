export type Shortcut = 'undo' | 'redo' | 'remove' | 'finish' | 'leave' | 'addAtCenter' | 'back';

export type ShortcutHandlers = Partial<Record<Shortcut, () => unknown>>;
