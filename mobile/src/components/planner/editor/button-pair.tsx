import { StyleSheet } from 'react-native';
import { Button, Inline, type ButtonProps } from '../../ui';

/** Glove-sized buttons that share a line while their words fit. */
export function ButtonPair({ other, main }: { other?: ButtonProps | false; main: ButtonProps }) {
  return (
    <Inline wrap>
      {other && <Button large kind="plain" style={styles.button} {...other} />}
      <Button large style={styles.button} {...main} />
    </Inline>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
