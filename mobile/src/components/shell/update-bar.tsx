import { useTranslation } from 'react-i18next';
import { useAppUpdate } from '../../lib/app-update';
import { space, themedStyles } from '../../theme';
import { Button, Inline, Text } from '../ui';

/** The user picks the moment, so an update never interrupts a form or a mission. */
export function UpdateBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const applyUpdate = useAppUpdate();
  if (!applyUpdate) return null;
  return (
    <Inline role="status" justify="center" wrap gap="none" style={styles.bar}>
      <Text variant="compact">{t('shell.updateReady')}</Text>
      <Button kind="quiet" label={t('shell.update')} onPress={applyUpdate} />
    </Inline>
  );
}

const useStyles = themedStyles((color) => ({
  bar: { paddingHorizontal: space.gutter, backgroundColor: color.selection },
}));
