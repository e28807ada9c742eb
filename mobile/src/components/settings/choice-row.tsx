import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { Row, RowGroup, Sheet } from '../ui';

type Props<Value> = {
  icon: LucideIcon;
  title: string;
  values: readonly Value[];
  value: Value;
  labelOf(value: Value): string;
  exampleOf?(value: Value): string;
  onChange(value: Value): unknown;
};

/** Shows the current choice, and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  values,
  value,
  labelOf,
  exampleOf,
  onChange,
}: Props<Value>) {
  const [open, setOpen] = useState(false);

  async function choose(chosen: Value) {
    await onChange(chosen);
    setOpen(false);
  }

  return (
    <>
      <Row icon={icon} title={title} subtitle={labelOf(value)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            <RowGroup>
              {values.map((option) => (
                <Row
                  key={option}
                  role="radio"
                  checked={option === value}
                  title={labelOf(option)}
                  subtitle={exampleOf?.(option)}
                  onPress={() => choose(option)}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}
