import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';
import { useOpenAlertCount } from '../../lib/alerts/use-open-alert-count';
import { size, textStyles, themedStyles } from '../../theme';

export function AlertCount() {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useOpenAlertCount();
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={t('shell.openAlerts', { count })}>
      <Badge allowFontScaling={false} size={size.icon} style={styles.badge}>
        {count}
      </Badge>
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  badge: { ...textStyles.tiny, lineHeight: size.icon, color: color.onFill, backgroundColor: color.signal },
}));
