import { mapPlanSchema, SEARCH_TYPES, type MapPlan } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField, useSchemaForm } from '../forms';
import { SEARCH_TYPE_ICONS } from '../training/search-type-icons';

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
        options={SEARCH_TYPES.map((value) => ({
          value,
          label: t(`searchTypes.${value}`),
          icon: SEARCH_TYPE_ICONS[value],
        }))}
      />
    </>
  );
}
