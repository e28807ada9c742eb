import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, floatingShadow, size, space, themedStyles, useTheme } from '../../theme';
import { Text, Touchable } from '../ui';
import { isWithin, TABS, TRAINING_VIEWS, type Destination } from './destinations';
import { RecordButton } from './record-button';

export function TabBar() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.dock, { bottom: bottom + space.sm }]}>
      <View role="navigation" style={styles.bar}>
        {TABS.left.map((tab) => (
          <Tab key={tab.name} tab={tab} />
        ))}
        <RecordButton />
        {TABS.right.map((tab) => (
          <Tab key={tab.name} tab={tab} />
        ))}
      </View>
    </View>
  );
}

function Tab({ tab }: { tab: Destination }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  const pathname = usePathname();
  const active = (tab.name === 'training' ? TRAINING_VIEWS : [tab]).some((view) => isWithin(pathname, view));
  const tone = active ? 'accent' : 'muted';
  return (
    <Touchable
      role="link"
      aria-current={active && 'page'}
      accessibilityState={{ selected: active }}
      filled={active}
      onPress={() => router.navigate(tab.href)}
      style={[styles.tab, active && styles.active]}
    >
      <tab.icon size={size.icon} color={color[tone]} />
      <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t(`nav.${tab.name}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((color) => ({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: size.dialog,
    height: size.tabBar,
    paddingHorizontal: space.xs,
    borderRadius: corner.bar,
    borderWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.card,
    ...floatingShadow,
  },
  tab: {
    flex: 1,
    height: size.recordButton,
    gap: space.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.bar - space.xs,
  },
  active: { backgroundColor: color.selection },
}));
