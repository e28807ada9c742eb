import { useState } from 'react';
import { describeError } from '../../../lib/describe-error';

/**
 * A field that applies each value as it is typed. While `apply` refuses, the field keeps the text, shows why,
 * and the value from before holds: on the way to "600", nobody meant "60".
 */
export function useDraft<Value>(applied: Value, apply: (value: Value) => void) {
  const [draft, setDraft] = useState<{ value: Value; before: Value; error: string | null } | null>(null);
  return {
    value: draft ? draft.value : applied,
    error: draft?.error,
    onBlur: () => setDraft(draft?.error ? draft : null),
    onChange(value: Value) {
      const before = draft ? draft.before : applied;
      try {
        apply(value);
        setDraft({ value, before, error: null });
      } catch (error) {
        apply(before);
        setDraft({ value, before, error: describeError(error) });
      }
    },
  };
}
