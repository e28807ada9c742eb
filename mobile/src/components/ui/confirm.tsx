import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './button';
import { Dialog } from './dialog';
import { Column } from './layout';
import { Text } from './text';
import type { Action } from './use-action';

type Question = {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** A gentler way out. Choosing it answers the question with no. */
  alternative?: { label: string; onPress: Action };
};

type OpenQuestion = Question & { resolve(yes: boolean): void };

const useOpenQuestion = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

/** Asks before what cannot be undone. */
export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState().open?.resolve(false);
  return new Promise((resolve) => useOpenQuestion.setState({ open: { ...question, resolve } }));
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const { open } = useOpenQuestion();
  if (!open) return null;
  const { title, text, confirmLabel, cancelLabel = t('common.cancel'), destructive, alternative } = open;

  const answer = (yes: boolean, then?: Action) => {
    useOpenQuestion.setState({ open: null });
    open.resolve(yes);
    return then?.();
  };

  return (
    <Dialog label={title} onClose={() => answer(false)}>
      <Column gap="sm">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {!!text && (
          <Text variant="compact" tone="muted">
            {text}
          </Text>
        )}
      </Column>
      <Column gap="sm">
        <Button kind="plain" label={cancelLabel} onPress={() => answer(false)} />
        {alternative && (
          <Button kind="plain" label={alternative.label} onPress={() => answer(false, alternative.onPress)} />
        )}
        <Button kind={destructive ? 'destroy' : 'main'} label={confirmLabel} onPress={() => answer(true)} />
      </Column>
    </Dialog>
  );
}
