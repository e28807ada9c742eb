import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActiveOrganization } from '../../lib/session/hooks';
import { corner, size, space, themedStyles, useTheme } from '../../theme';
import { SyncButton } from '../sync/sync-button';
import { OrganizationSwitcher } from '../team/organization-switcher';
import { IconButton, Inline, Text, Touchable } from '../ui';
import { AlertCount } from './alert-count';
import { SETTINGS, TEAM_OVERVIEW } from './destinations';

export function TopBar() {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const organization = useActiveOrganization();
  return (
    <Inline gap="none" style={[styles.bar, { paddingTop: top + space.xs }]}>
      <View style={styles.switcher}>
        <OrganizationSwitcher />
      </View>
      <SyncButton />
      {organization && (
        <Touchable role="link" onPress={() => router.push(TEAM_OVERVIEW.href)} style={styles.team}>
          <TEAM_OVERVIEW.icon size={size.icon} color={color.ink} />
          <Text variant="label">{t('nav.team')}</Text>
          <AlertCount />
        </Touchable>
      )}
      <IconButton icon={SETTINGS.icon} label={t('nav.settings')} onPress={() => router.push(SETTINGS.href)} />
    </Inline>
  );
}

const useStyles = themedStyles((color) => ({
  bar: { paddingHorizontal: space.sm, backgroundColor: color.page },
  switcher: { flex: 1, alignItems: 'flex-start' },
  team: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderRadius: corner.round,
  },
}));
