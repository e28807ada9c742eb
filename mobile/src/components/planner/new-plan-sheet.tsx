import type { MapPlan } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/use-format';
import { FormSheet } from '../forms';
import { PlanFields, usePlanForm } from './plan-fields';
import { usePlanActions } from './use-plan-actions';

export function NewPlanSheet({ start, onClose }: { start: Partial<MapPlan>; onClose(): void }) {
  const { t } = useTranslation();
  const { create } = usePlanActions();
  const name = t('planner.defaultName', { date: useFormat().date(Date.now()) });
  const form = usePlanForm({ name, searchType: 'area', orgId: null });
  return (
    <FormSheet
      title={t('planner.add')}
      form={form}
      submitLabel={t('planner.create')}
      onSubmit={(values) => create({ ...start, ...values })}
      onClose={onClose}
    >
      <PlanFields form={form} />
    </FormSheet>
  );
}
