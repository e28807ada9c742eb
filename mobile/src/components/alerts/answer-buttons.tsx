import { alertResponseSchema, dogsForAlert, USUAL_ETAS_MIN, type Alert } from '@bringsel/core';
import { chunk } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { answerAlert, type Reply } from '../../lib/alerts/actions';
import { useLocalQuery } from '../../lib/db/hooks';
import { feelSuccess } from '../../lib/haptics';
import { useSession } from '../../lib/session/hooks';
import { FormError, NumberField, submitter, useSchemaForm } from '../forms';
import { Button, Choices, Column, Inline, Labelled, Loaded } from '../ui';

type Props = {
  alert: Alert;
  /** The user, or the member whose answer a commander takes down. */
  userId: string;
  onTouched?(): void;
  onAnswered(answer: Reply['answer']): unknown;
};

/** Two taps to accept: "Available", then when. The usual dog is already chosen. */
export function AnswerButtons({ alert, userId, onTouched, onAnswered }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const [accepting, setAccepting] = useState(false);
  const [pickedDogId, setPickedDogId] = useState<string | null>();
  const choice = useLocalQuery({
    topics: ['dog', 'alertResponse'],
    key: ['dogsForAlert', alert.id, userId],
    read: (store) => dogsForAlert(userId, alert, store),
  });

  async function send(reply: Reply) {
    await answerAlert(session, alert.id, userId, reply);
    feelSuccess();
    onAnswered(reply.answer);
  }

  function startAccepting() {
    onTouched?.();
    setAccepting(true);
  }

  return (
    <Column gap="md">
      {accepting ? (
        <Loaded query={choice}>
          {({ dogs, usualDogId }) => {
            const dogId = pickedDogId === undefined ? usualDogId : pickedDogId;
            const options = [...dogs, { id: null, name: t('common.noDog') }].map(({ id, name }) => ({
              value: id,
              label: name,
            }));
            return (
              <>
                {dogs.length > 0 && (
                  <Labelled label={t('common.dog')}>
                    <Choices
                      large
                      label={t('common.dog')}
                      options={options}
                      value={dogId}
                      onChange={setPickedDogId}
                    />
                  </Labelled>
                )}
                <ArrivalButtons onChosen={(etaMin) => send({ answer: 'available', etaMin, dogId })} />
              </>
            );
          }}
        </Loaded>
      ) : (
        <Button large kind="good" icon={Check} label={t('alerts.available')} onPress={startAccepting} />
      )}
      <Button
        large
        kind="plain"
        icon={X}
        label={t('alerts.unavailable')}
        onPress={() => send({ answer: 'unavailable', etaMin: null, dogId: null })}
      />
    </Column>
  );
}

const etaSchema = z.object({ etaMin: alertResponseSchema.shape.etaMin.unwrap().unwrap() });

function ArrivalButtons({ onChosen }: { onChosen(etaMin: number): unknown }) {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  const form = useSchemaForm(etaSchema, {});
  if (typing) {
    return (
      <>
        <NumberField form={form} name="etaMin" label={t('alerts.eta')} unit="min" />
        <FormError form={form} />
        <Button
          large
          kind="good"
          label={t('alerts.sendAnswer')}
          onPress={submitter(form, ({ etaMin }) => onChosen(etaMin))}
        />
      </>
    );
  }
  return (
    <Labelled label={t('alerts.eta')}>
      {chunk(USUAL_ETAS_MIN, 2).map((pair) => (
        <Inline key={pair[0]}>
          {pair.map((minutes) => (
            <Button
              key={minutes}
              large
              kind="good"
              style={styles.half}
              label={`${minutes} min`}
              onPress={() => onChosen(minutes)}
            />
          ))}
        </Inline>
      ))}
      <Button large kind="plain" label={t('alerts.otherEta')} onPress={() => setTyping(true)} />
    </Labelled>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
