export type Shortcut = 'undo' | 'redo' | 'remove' | 'finish' | 'leave' | 'addAtCenter';

export type ShortcutHandlers = Partial<Record<Shortcut, () => void>>;
