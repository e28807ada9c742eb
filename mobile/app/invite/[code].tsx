import { useLocalSearchParams } from 'expo-router';
import { InvitationPage } from '../../src/components/team/invitation-page';

export default function InvitationScreen() {
  return <InvitationPage code={useLocalSearchParams<{ code: string }>().code} />;
}
