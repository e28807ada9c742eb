import { useLocalSearchParams } from 'expo-router';
import { TeamGate } from '../../../src/components/shell/team-gate';
import { MemberDetail } from '../../../src/components/team/member-detail';

export default function MemberScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TeamGate>{(organization) => <MemberDetail organization={organization} userId={id} />}</TeamGate>;
}
