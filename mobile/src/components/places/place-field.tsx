import { readCoordinate, type LatLon } from '@bringsel/core';
import { isEqual } from 'es-toolkit';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/use-format';
import { useField, type FieldProps } from '../forms';
import { IconButton, TextBox } from '../ui';
import { describeReading } from './describe-reading';
import { PlacePicker, type Surroundings } from './place-picker';
import { useCoordinates } from './use-coordinates';

/** No schema takes this, so a mistyped coordinate stops the form where null would save it without its place. */
const UNREADABLE = false;

const valueOf = (text: string) => (text.trim() ? (readCoordinate(text)?.at ?? UNREADABLE) : null);

/** A `{ lat, lon }` or null, typed in any format or picked on the map. */
export function PlaceField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  ...surroundings
}: FieldProps<Values, Output> & Surroundings) {
  const { t } = useTranslation();
  const format = useFormat();
  const { write } = useCoordinates();
  const { ref, value, onChange, error } = useField(form, name);
  const [draft, setDraft] = useState<string | null>(null);
  const [typing, setTyping] = useState(false);
  const [picking, setPicking] = useState(false);

  const place: LatLon | null = value || null;
  const typed = draft !== null && isEqual(valueOf(draft), value) ? draft : null;
  const reading = typed && readCoordinate(typed);
  const complains = value === UNREADABLE && (!typing || !!error);

  return (
    <>
      <TextBox
        ref={ref}
        label={label}
        placeholder={t('places.placeholder')}
        value={typed ?? (place ? write(place) : '')}
        hint={reading ? describeReading(reading, format) : hint}
        error={complains ? `${t('places.notRecognized')}.\n${t('places.examples')}` : error}
        autoCapitalize="characters"
        autoCorrect={false}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        onChangeText={(text) => {
          setDraft(text);
          onChange(valueOf(text));
        }}
        trailing={
          <IconButton
            icon={MapPinned}
            tone="accent"
            label={t('places.pick', { label })}
            onPress={() => setPicking(true)}
          />
        }
      />
      {picking && (
        <PlacePicker
          {...surroundings}
          title={label}
          value={place}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
