import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActiveOrganization } from '../../lib/session/hooks';
import { corner, space } from '../../theme';
import { teamDestinations } from '../shell/destinations';
import { Card, IconBadge, Inline, Section, Text, Touchable, useWideScreen } from '../ui';

export function TeamShortcuts() {
  const { t } = useTranslation();
  const organization = useActiveOrganization();
  const wide = useWideScreen();
  if (!organization) return null;
  return (
    <Section title={t('nav.team')}>
      <Card flush>
        <Inline wrap gap="none" align="flex-start" style={styles.grid}>
          {teamDestinations(organization.modules).map(({ name, href, icon }) => (
            <Touchable
              key={name}
              onPress={() => router.navigate(href)}
              style={[styles.shortcut, wide && styles.inOneRow]}
            >
              <IconBadge icon={icon} />
              <Text variant="tiny" numberOfLines={1}>
                {t(`nav.${name}`)}
              </Text>
            </Touchable>
          ))}
        </Inline>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { paddingVertical: space.sm },
  shortcut: {
    width: '25%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: corner.small,
  },
  inOneRow: { width: `${100 / 7}%` },
});
