import { ItemDetail } from '../../../src/components/equipment/item-detail';
import { RouteRecord } from '../../../src/components/shell/route-record';
import { useOrganizations } from '../../../src/lib/session/hooks';

export default function ItemScreen() {
  const organizations = useOrganizations();
  return (
    <RouteRecord type="equipment" parent="/equipment">
      {(item) => {
        const organization = organizations.find(({ id }) => id === item.orgId);
        return organization && <ItemDetail item={item} timeZone={organization.timeZone} />;
      }}
    </RouteRecord>
  );
}
