import { router, usePathname } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useRecordingSeconds } from '../../lib/recording/use-recording-seconds';
import { useActiveOrganization } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { corner, size, space, themedStyles, useTheme } from '../../theme';
import { SyncButton } from '../sync/sync-button';
import { OrganizationSwitcher } from '../team/organization-switcher';
import { Inline, Tag, Text, Touchable } from '../ui';
import { AlertCount } from './alert-count';
import { BrandMark } from './brand-mark';
import {
  isWithin,
  PERSONAL_DESTINATIONS,
  SETTINGS,
  TEAM_OVERVIEW,
  teamDestinations,
  type Destination,
} from './destinations';

export function Sidebar() {
  const styles = useStyles();
  const organization = useActiveOrganization();
  const pathname = usePathname();
  const groups = {
    personal: PERSONAL_DESTINATIONS,
    ...(organization && { team: [TEAM_OVERVIEW, ...teamDestinations(organization.modules)] }),
    settings: [SETTINGS],
  };
  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom']} style={styles.sidebar}>
      <Inline gap="md" style={styles.brand}>
        <BrandMark size={size.largeIcon} />
        <Text variant="heading" grow>
          Bringsel
        </Text>
        <SyncButton />
      </Inline>
      <View style={styles.switcher}>
        <OrganizationSwitcher />
      </View>
      <ScrollView>
        {Object.entries(groups).map(([name, destinations]) => (
          <View key={name} style={styles.group}>
            {destinations.map((destination) => (
              <SidebarLink
                key={destination.href}
                destination={destination}
                active={isWithin(pathname, destination)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

type LinkProps = { destination: Destination; active: boolean };

const SidebarLink = memo(function SidebarLink({ destination, active }: LinkProps) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      aria-current={active && 'page'}
      filled={active}
      onPress={() => router.navigate(destination.href, { dangerouslySingular: true })}
      style={[styles.link, active && styles.active]}
    >
      <destination.icon size={size.icon} color={active ? color.accent : color.muted} />
      <Text variant="compact" tone={active ? 'accent' : 'ink'} numberOfLines={1} grow>
        {t(`nav.${destination.name}`)}
      </Text>
      {destination.name === 'alerts' && <AlertCount />}
      {destination.name === 'record' && <RecordingTime />}
    </Touchable>
  );
});

function RecordingTime() {
  const format = useFormat();
  const seconds = useRecordingSeconds();
  return seconds !== null && <Tag tone="signal" label={format.stopwatch(seconds)} />;
}

const useStyles = themedStyles((color) => ({
  sidebar: {
    width: size.sidebar,
    borderRightWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.card,
  },
  brand: { height: size.touch, marginTop: space.sm, paddingLeft: space.gutter, paddingRight: space.sm },
  switcher: { paddingHorizontal: space.sm, paddingBottom: space.xs },
  group: { padding: space.sm, borderTopWidth: 1, borderColor: color.divider },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.rowBadge,
    paddingHorizontal: space.md,
    borderRadius: corner.small,
  },
  active: { backgroundColor: color.selection },
}));
