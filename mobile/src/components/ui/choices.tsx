import { xor } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Chip } from './chip';
import { Inline } from './layout';
import { useWideScreen } from './use-wide-screen';

export type Option<Value> = { value: Value; label: string; icon?: LucideIcon };

type Props<Value, Chosen> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Chosen;
  large?: boolean;
};

/** Chips to pick one from. `filter` keeps them on one scrolling line, above a list. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  large,
  filter,
}: Props<Value, Value | null | undefined> & { onChange(value: Value): unknown; filter?: boolean }) {
  const scrolls = !useWideScreen() && filter;
  const chips = (
    <Inline role="radiogroup" aria-label={label} wrap={!scrolls}>
      {options.map(({ value: own, ...chip }) => (
        <Chip
          key={String(own)}
          {...chip}
          role="radio"
          large={large}
          selected={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </Inline>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  );
}

export function MultiChoices<Value>({
  label,
  options,
  value,
  onChange,
  large,
}: Props<Value, readonly Value[]> & { onChange(values: Value[]): unknown }) {
  return (
    <Inline role="group" aria-label={label} wrap>
      {options.map(({ value: own, ...chip }) => (
        <Chip
          key={String(own)}
          icon={value.includes(own) ? Check : Plus}
          {...chip}
          role="checkbox"
          large={large}
          selected={value.includes(own)}
          onPress={() => onChange(xor(value, [own]))}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter, flexGrow: 0 },
  inset: { paddingHorizontal: space.gutter },
});
