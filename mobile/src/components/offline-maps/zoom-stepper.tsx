import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { corner, themedStyles } from '../../theme';
import { Column, IconButton, Inline, Labelled, Text } from '../ui';

type Props = { label: string; value: number; least: number; most: number; onChange(value: number): void };

export function ZoomStepper({ label, value, least, most, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shows =
    value < 6
      ? 'countries'
      : value < 10
        ? 'regions'
        : value < 13
          ? 'roads'
          : value < 14
            ? 'paths'
            : 'everything';
  return (
    <Column grow role="group" aria-label={label}>
      <Labelled label={label} hint={t(`offlineMaps.zoomShows.${shows}`)}>
        <Inline style={styles.box}>
          <IconButton
            icon={Minus}
            label={t('offlineMaps.lower', { label })}
            disabled={value <= least}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="strong" tabular centered grow aria-live="polite">
            {value}
          </Text>
          <IconButton
            icon={Plus}
            label={t('offlineMaps.raise', { label })}
            disabled={value >= most}
            onPress={() => onChange(value + 1)}
          />
        </Inline>
      </Labelled>
    </Column>
  );
}

const useStyles = themedStyles((color) => ({
  box: { borderRadius: corner.control, borderWidth: 1, borderColor: color.outline },
}));
