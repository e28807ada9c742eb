import { space, type Tone } from '../../theme';
import { Column, Inline } from './layout';
import { Text } from './text';

export type Figure = { label: string; value: string; tone?: Tone };

/** Labelled numbers, side by side and wrapping after `perRow`. */
export function Figures({
  figures,
  perRow = 3,
  large,
}: {
  figures: Figure[];
  perRow?: number;
  large?: boolean;
}) {
  // A single row has no columns to keep, so a long value takes room from the short ones.
  const singleRow = figures.length === perRow;
  return (
    <Inline
      wrap
      align="flex-start"
      gap="none"
      style={{ rowGap: space.md, columnGap: singleRow ? space.sm : space.none }}
    >
      {figures.map(({ label, value, tone }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          gap="none"
          style={singleRow ? { flexGrow: 1, maxWidth: '100%' } : { width: `${100 / perRow}%` }}
        >
          <Text variant={large ? 'title' : 'heading'} tone={tone} tabular>
            {value}
          </Text>
          <Text variant="note" tone="muted">
            {label}
          </Text>
        </Column>
      ))}
    </Inline>
  );
}
