import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { corner, size, themes } from '../../../theme';

/** Dark on light at night too, since not every camera reads the inverse. */
const { card, ink } = themes.day.color;

export function QrCode({ text, label }: { text: string; label: string }) {
  const { modules, outline } = useMemo(() => {
    const { data } = encode(text, { ecc: 'M', border: 4 });
    const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
    return { modules: data.length, outline: squares.join('') };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={outline} fill={ink} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    maxWidth: size.dialog,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: corner.small,
    backgroundColor: card,
  },
});
