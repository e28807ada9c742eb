import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenAlertCount } from '../../lib/alerts/use-open-alert-count';
import { corner, size, space, themedStyles } from '../../theme';
import { Text } from '../ui';

export function AlertCount() {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useOpenAlertCount();
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={t('shell.openAlerts', { count })} style={styles.badge}>
      <Text variant="tiny" tone="onFill" centered>
        {count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  badge: {
    minWidth: size.icon,
    padding: space.hair,
    borderRadius: corner.round,
    backgroundColor: color.signal,
  },
}));
