import Globe from 'lucide-react-native/icons/globe';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useLocationBlocked } from '../../../src/components/recording/use-location-blocked';
import { Button, goBack, Notice, Row, RowGroup, Screen, Section } from '../../../src/components/ui';

const STEPS = [
  ['site', Globe],
  ['allow', MapPinCheck],
  ['system', Smartphone],
] as const;

export default function LocationAccessScreen() {
  const { t } = useTranslation();
  const { data: blocked, refetch } = useLocationBlocked();
  return (
    <Screen title={t('recording.browserAccess.title')} parent="/record">
      {blocked !== undefined && (
        <Notice
          tone={blocked ? 'caution' : 'good'}
          title={t(blocked ? 'recording.browserAccess.blocked' : 'recording.browserAccess.allowed')}
        />
      )}
      <Section title={t('recording.browserAccess.stepsTitle')}>
        <RowGroup>
          {STEPS.map(([step, icon]) => (
            <Row
              key={step}
              icon={icon}
              title={t(`recording.browserAccess.${step}`)}
              subtitle={t(`recording.browserAccess.${step}Hint`)}
            />
          ))}
        </RowGroup>
      </Section>
      {blocked ? (
        <Button label={t('recording.browserAccess.check')} onPress={() => refetch()} />
      ) : (
        <Button label={t('common.done')} onPress={() => goBack('/record')} />
      )}
    </Screen>
  );
}
