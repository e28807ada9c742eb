import { patternOf, polygonAreaM2, type MapPlan, type Pattern, type PlanArea } from '@bringsel/core';
import MapIcon from 'lucide-react-native/icons/map';
import Pentagon from 'lucide-react-native/icons/pentagon';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { EmptyView, Loaded, PagedRows, Row, Sheet } from '../ui';
import { describePattern } from './describe-shapes';
import { PlanRow } from './plan-row';
import { usePlans } from './use-plans';

type Props<Picked> = { onPick(picked: Picked): unknown; onClose(): void };

const pickThenClose =
  <Picked,>({ onPick, onClose }: Props<Picked>, picked: Picked) =>
  async () => {
    await onPick(picked);
    onClose();
  };

/** Render it to open it. `offers` narrows the plans to choose from. */
export function PlanPickerSheet({
  offers = () => true,
  ...props
}: Props<MapPlan> & { offers?(plan: MapPlan): boolean }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('planner.choose')} onClose={props.onClose}>
      <Loaded query={usePlans()}>
        {(plans) =>
          plans.some(offers) ? (
            <PagedRows items={plans.filter(offers)}>
              {(plan) => <PlanRow key={plan.id} plan={plan} onPress={pickThenClose<MapPlan>(props, plan)} />}
            </PagedRows>
          ) : (
            <EmptyView icon={MapIcon} title={t('planner.empty')} text={t('planner.drawFirst')} />
          )
        }
      </Loaded>
    </Sheet>
  );
}

export type PickedArea = PlanArea & { pattern: Pattern | null; plan: MapPlan };

/** Chooses one area out of all plans. */
export function PlanAreaSheet(props: Props<PickedArea>) {
  const { t } = useTranslation();
  const format = useFormat();
  const plans = usePlans();
  const areas = plans.data?.flatMap((plan) =>
    plan.areas.map((area): PickedArea => ({ ...area, plan, pattern: patternOf(plan, area) })),
  );
  return (
    <Sheet title={t('planner.takeFromPlan')} onClose={props.onClose}>
      {areas?.length === 0 && (
        <EmptyView icon={MapIcon} title={t('planner.noAreas')} text={t('planner.drawFirst')} />
      )}
      <Loaded query={plans}>
        {() => (
          <PagedRows items={areas!}>
            {(area) => (
              <Row
                key={area.plan.id + area.name}
                icon={Pentagon}
                title={area.name}
                subtitle={joinParts(
                  area.plan.name,
                  format.area(polygonAreaM2(area.polygon)),
                  area.pattern && describePattern(area.pattern),
                )}
                onPress={pickThenClose(props, area)}
              />
            )}
          </PagedRows>
        )}
      </Loaded>
    </Sheet>
  );
}
