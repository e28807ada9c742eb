import { PremiumGate } from '../../src/components/billing/premium-gate';
import { TrailCompare } from '../../src/components/trails/compare/trail-compare';

export default function CompareScreen() {
  return (
    <PremiumGate feature="trailCompare" parent="/tracks">
      <TrailCompare />
    </PremiumGate>
  );
}
