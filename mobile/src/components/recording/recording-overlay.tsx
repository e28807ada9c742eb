import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Settings from 'lucide-react-native/icons/settings';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { feelWarning } from '../../lib/haptics';
import { resumeRecording, useRecorderState, useRecording } from '../../lib/recording';
import { locationAccess } from '../../lib/recording/location-access';
import { useLocationPrompt } from '../../lib/recording/location-prompts';
import type { SourceWarning } from '../../lib/recording/position-source';
import { useFormat } from '../../lib/use-format';
import { Button, Column, Sheet, showToast, Text } from '../ui';
import { FinishedSheet, finishRecording } from './finished-sheet';

function AwakeScreen() {
  // A browser drops the lock when its page is hidden, so each return takes a new one.
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const changes = AppState.addEventListener('change', setAppState);
    return () => changes.remove();
  }, []);
  useKeepAwake(`recording-${appState}`, { suppressDeactivateWarnings: true });
  return null;
}

function InterruptedSheet({ savedUntil }: { savedUntil: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [dismissed, setDismissed] = useState(false);
  if (dismissed) return null;

  async function resume() {
    setDismissed(true);
    if (await resumeRecording()) router.navigate('/record');
  }

  return (
    <Sheet title={t('recording.interruptedTitle')} onClose={() => setDismissed(true)}>
      <Text variant="compact" tone="muted">
        {t('recording.interruptedText', { when: format.dateAndTime(savedUntil) })}
      </Text>
      <Column gap="sm">
        <Button large kind="accent" icon={Play} label={t('recording.resumeRecording')} onPress={resume} />
        <Button large kind="plain" icon={Square} label={t('recording.finish')} onPress={finishRecording} />
      </Column>
    </Sheet>
  );
}

function LocationPromptSheet() {
  const { t } = useTranslation();
  const { prompt } = useLocationPrompt();
  if (!prompt) return null;
  const { topic, answer } = prompt;

  function openSettings(about: SourceWarning) {
    answer(false);
    return locationAccess.openSettings(about);
  }

  return (
    <Sheet title={t(`recording.prompts.${topic}.title`)} onClose={() => answer(false)}>
      <Text variant="compact" tone="muted">
        {t(`recording.prompts.${topic}.text`)}
      </Text>
      {topic === 'background' ? (
        <Button large label={t('recording.goOn')} onPress={() => answer(true)} />
      ) : (
        <Button
          large
          icon={Settings}
          label={t('recording.openSettings')}
          onPress={() => openSettings(topic)}
        />
      )}
    </Sheet>
  );
}

/** What a recording needs on whichever screen is open. */
export function RecordingOverlay() {
  const { t } = useTranslation();
  const recording = useRecording();
  const failing = useRecorderState(({ problem }) => !!problem);
  useEffect(() => {
    if (!failing) return;
    feelWarning();
    showToast(t('recording.notSaving'));
  }, [failing, t]);

  return (
    <>
      {recording?.state === 'running' && <AwakeScreen />}
      {recording?.state === 'interrupted' && <InterruptedSheet savedUntil={recording.changedAt} />}
      <FinishedSheet />
      <LocationPromptSheet />
    </>
  );
}
