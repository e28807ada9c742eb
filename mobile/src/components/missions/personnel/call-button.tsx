import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../lib/db/hooks';
import { useSession } from '../../../lib/session/hooks';
import { callNumber } from '../../team/call-number';
import { Row, RowGroup } from '../../ui';

/** Shows the number too, for a commander at a laptop who dials on another phone. */
export function CallButton({ userId }: { userId: string | null }) {
  const { t } = useTranslation();
  const session = useSession();
  const user = useRecord('user', userId).data;
  if (!user?.phone || userId === session.userId) return null;
  return (
    <RowGroup>
      <Row
        icon={Phone}
        title={t('commandMap.call', { name: user.displayName })}
        subtitle={user.phone}
        onPress={() => callNumber(user.phone)}
      />
    </RowGroup>
  );
}
