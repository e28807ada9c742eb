import { useProfile } from '../../lib/session/hooks';
import { size, space } from '../../theme';
import { Avatar, Inline, Text } from '../ui';

export function OrganizationSwitcher() {
  const { displayName } = useProfile();
  return (
    <Inline style={{ minHeight: size.touch, maxWidth: '100%', paddingHorizontal: space.sm }}>
      <Avatar name={displayName} diameter={size.largeIcon} />
      <Text variant="label" numberOfLines={1}>
        {displayName}
      </Text>
    </Inline>
  );
}
