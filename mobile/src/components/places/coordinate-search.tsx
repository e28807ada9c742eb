import { MAX_COORDINATE_LENGTH, readCoordinate, type CoordinateReading } from '@bringsel/core';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapPreferences } from '../../lib/maps/map-preferences';
import { useFormat } from '../../lib/use-format';
import { floatingShadow, size, space, themedStyles, useTheme } from '../../theme';
import { MapPin, type MapHandle, type MapMarker } from '../map';
import { Button, Card, IconButton, Text, TextBox, type ButtonProps } from '../ui';
import { useBackKey } from '../ui/use-back-key';
import { describeReading } from './describe-reading';

export const PLACE_ZOOM = 15;
const TYPING_PAUSE_MS = 1_000;

/** A short MGRS reference names a large square, all of which should show. */
const zoomFor = ({ squareM = 0 }: CoordinateReading) => Math.min(PLACE_ZOOM, 23.5 - Math.log2(squareM));

/** The state of a `CoordinateSearch`. It moves the map to what it finds, and `markers` marks the spot. */
export function useCoordinateSearch(map: RefObject<MapHandle | null>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [result, setResult] = useState<{ reading: CoordinateReading | null } | null>(null);

  function submit() {
    if (!text.trim()) return;
    const reading = readCoordinate(text);
    setResult({ reading });
    if (!reading) return;
    const lastView = { center: reading.at, zoom: zoomFor(reading) };
    map.current?.flyTo(lastView.center, lastView.zoom);
    useMapPreferences.setState({ lastView });
  }

  const submitAfterPause = useEffectEvent(submit);
  useEffect(() => {
    if (result || !text) return;
    const timer = setTimeout(() => submitAfterPause(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, result]);

  const at = result?.reading?.at;
  const markers: MapMarker[] = at
    ? [{ id: 'found', at, label: t('places.found'), view: <MapPin icon={Search} tone="signal" /> }]
    : [];

  function type(typed: string) {
    setText(typed);
    setResult(null);
  }

  return { text, result, markers, submit, type };
}

type Props = {
  search: ReturnType<typeof useCoordinateSearch>;
  /** What can be done with the spot. Doing it ends the search. */
  action?: Omit<ButtonProps, 'onPress'> & { onPress(at: CoordinateReading['at']): void };
};

/** Goes into `MapLayout`'s `top`. */
export function CoordinateSearch({ search: { text, result, submit, type }, action }: Props) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const reading = result?.reading;
  useBackKey(() => type(''), !!result);
  return (
    <>
      <TextBox
        hideLabel
        label={t('places.search')}
        placeholder={t('places.search')}
        value={text}
        maxLength={MAX_COORDINATE_LENGTH + 1}
        onChangeText={type}
        onSubmitEditing={submit}
        enterKeyHint="search"
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          text ? (
            <IconButton icon={X} tone="muted" label={t('places.clearSearch')} onPress={() => type('')} />
          ) : (
            <Search size={size.icon} color={color.muted} />
          )
        }
      />
      {reading && (
        <Card role="status" gap="sm" style={styles.result}>
          <Text variant="compact" selectable>
            {describeReading(reading, format)}
          </Text>
          {action && (
            <Button
              kind="plain"
              {...action}
              onPress={() => {
                action.onPress(reading.at);
                type('');
              }}
            />
          )}
        </Card>
      )}
      {reading === null && (
        <Card role="alert" gap="hair" style={styles.result}>
          <Text variant="strong" tone="danger">
            {t('places.notRecognized')}
          </Text>
          <Text variant="note" tone="muted">
            {t('places.examples')}
          </Text>
        </Card>
      )}
    </>
  );
}

const useStyles = themedStyles(() => ({ result: { padding: space.md, ...floatingShadow } }));
