import { mapPlanSchema, type MapPlan } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField, useSchemaForm } from '../forms';
import { searchTypeOptions } from '../missions/search-type-options';

const formSchema = mapPlanSchema.pick({ name: true, searchType: true, orgId: true });

export const usePlanForm = ({ name, searchType, orgId }: Pick<MapPlan, 'name' | 'searchType' | 'orgId'>) =>
  useSchemaForm(formSchema, { name, searchType, orgId });

export function PlanFields({ form }: { form: ReturnType<typeof usePlanForm> }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField form={form} name="name" label={t('planner.name')} selectTextOnFocus />
      <ChoiceField
        form={form}
        name="searchType"
        label={t('planner.searchType')}
        options={searchTypeOptions(t)}
      />
    </>
  );
}
