import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActiveOrganization, useProfile } from '../../lib/session/hooks';
import { corner, size, space, useTheme } from '../../theme';
import { Avatar, Sheet, Text, Touchable } from '../ui';
import { OrganizationRows } from './organization-rows';

export function OrganizationSwitcher() {
  const { t } = useTranslation();
  const { color } = useTheme();
  const { displayName } = useProfile();
  const organization = useActiveOrganization();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Touchable
        aria-label={organization ? t('team.switchFrom', { name: organization.name }) : t('team.findTeam')}
        onPress={() => setOpen(true)}
        style={styles.switcher}
      >
        <Avatar name={organization?.name ?? displayName} diameter={size.largeIcon} />
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {organization?.name ?? t('team.findTeam')}
        </Text>
        <ChevronDown size={size.smallIcon} color={color.muted} style={styles.chevron} />
      </Touchable>
      {open && (
        <Sheet title={t('team.organizations')} onClose={close}>
          {!organization && (
            <Text variant="compact" tone="muted">
              {t('team.soloHint')}
            </Text>
          )}
          <OrganizationRows onChosen={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: corner.small,
  },
  name: { flexShrink: 1 },
  chevron: { flexShrink: 0 },
});
