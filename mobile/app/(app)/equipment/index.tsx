import { EquipmentList } from '../../../src/components/equipment/equipment-list';
import { TeamGate } from '../../../src/components/shell/team-gate';

export default function EquipmentScreen() {
  return (
    <TeamGate module="equipment">
      {(organization) => <EquipmentList key={organization.id} organization={organization} />}
    </TeamGate>
  );
}
