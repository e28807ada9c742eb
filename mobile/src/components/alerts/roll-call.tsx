import { takesAnswer, type Alert } from '@bringsel/core';
import { isEqual } from 'es-toolkit';
import Phone from 'lucide-react-native/icons/phone';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeComing } from '../../lib/alerts/describe-alert';
import { useRollCall } from '../../lib/alerts/hooks';
import type { CalledMember } from '../../lib/alerts/roll-call';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { AVAILABILITY_LOOKS } from '../roster/availability-looks';
import { callNumber } from '../team/call-number';
import {
  Avatar,
  Card,
  Figures,
  IconButton,
  Inline,
  Loaded,
  Row,
  RowGroup,
  Section,
  Sheet,
  Tag,
  Text,
} from '../ui';
import { AnswerButtons } from './answer-buttons';

/** Members see who is coming. A commander sees everyone, and can take down an answer given by phone. */
export function RollCall({ alert, commands }: { alert: Alert; commands?: boolean }) {
  const { t } = useTranslation();
  const [answering, setAnswering] = useState<CalledMember | null>(null);
  const groups = commands ? (['coming', 'silent', 'unavailable'] as const) : (['coming'] as const);
  const close = () => setAnswering(null);

  return (
    <Loaded query={useRollCall(alert)}>
      {(roll) => (
        <>
          {commands && (
            <Card aria-live="polite">
              <Figures
                large
                perRow={4}
                figures={[
                  { label: t('alerts.groups.coming'), value: String(roll.coming.length), tone: 'good' },
                  {
                    label: t('nav.dogs'),
                    value: String(roll.coming.filter(({ response }) => response?.dogName).length),
                  },
                  { label: t('alerts.groups.silent'), value: String(roll.silent.length), tone: 'signal' },
                  {
                    label: t('alerts.groups.unavailable'),
                    value: String(roll.unavailable.length),
                    tone: 'muted',
                  },
                ]}
              />
            </Card>
          )}
          {groups
            .filter((group) => roll[group].length > 0)
            .map((group) => (
              <Section key={group} title={t(`alerts.groups.${group}`)}>
                <RowGroup>
                  {roll[group].map((member) => (
                    <CalledRow
                      key={member.id}
                      member={member}
                      onPress={
                        commands && takesAnswer(alert, member.response ?? null) ? setAnswering : undefined
                      }
                      showsPhone={commands}
                    />
                  ))}
                </RowGroup>
              </Section>
            ))}
          {answering && (
            <Sheet title={t('alerts.answerFor', { name: answering.displayName })} onClose={close}>
              <AnswerButtons alert={alert} userId={answering.id} onAnswered={close} />
            </Sheet>
          )}
        </>
      )}
    </Loaded>
  );
}

type RowProps = { member: CalledMember; showsPhone?: boolean; onPress?(member: CalledMember): void };

/** Answers pour in during the first minute, and each changes only one row. */
const CalledRow = memo(function CalledRow({ member, showsPhone, onPress }: RowProps) {
  const { displayName, phone, response, reachedBy, availability } = member;
  const { t } = useTranslation();
  const format = useFormat();
  const status = response
    ? joinParts(
        response.answer === 'available' && describeComing(response, format),
        !!response.enteredById && t('alerts.takenDown'),
      )
    : joinParts(...reachedBy.map((via) => t(`alerts.reached.${via}`))) || t('alerts.reached.not');
  return (
    <Row
      title={displayName}
      subtitle={status}
      leading={<Avatar name={displayName} />}
      onPress={onPress && (() => onPress(member))}
      action={
        showsPhone &&
        !!phone && (
          <IconButton
            icon={Phone}
            tone="accent"
            label={t('alerts.call', { name: displayName })}
            onPress={() => callNumber(phone)}
          />
        )
      }
    >
      {!response && onPress && (
        <Inline wrap>
          {!!phone && (
            <Text variant="note" tabular>
              {phone}
            </Text>
          )}
          {availability && (
            <Tag {...AVAILABILITY_LOOKS[availability]} label={t(`alerts.today.${availability}`)} />
          )}
        </Inline>
      )}
    </Row>
  );
}, isEqual);
