import type { ComponentProps } from 'react';
import { corner, space, themedStyles } from '../../theme';
import { Column } from './layout';

/** `flush` drops the padding, for rows, maps and photos that reach the edge. */
export function Card({
  flush,
  gap = flush ? 'none' : 'md',
  style,
  ...props
}: ComponentProps<typeof Column> & { flush?: boolean }) {
  const styles = useStyles();
  return <Column gap={gap} style={[styles.card, !flush && styles.padded, style]} {...props} />;
}

const useStyles = themedStyles((color) => ({
  card: {
    backgroundColor: color.card,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: color.divider,
    overflow: 'hidden',
  },
  padded: { padding: space.gutter },
}));
