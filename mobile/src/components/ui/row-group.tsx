import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Card } from './card';

/** A card of rows with lines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <Card flush>{Children.map(children, (row) => row && <View style={styles.lined}>{row}</View>)}</Card>;
}

const useStyles = themedStyles((color) => ({
  // The line takes no height, so the first one and that of a row which renders nothing stay hidden.
  lined: { borderTopWidth: 1, marginTop: -1, borderColor: color.divider },
}));
