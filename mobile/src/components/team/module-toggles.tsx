import { MODULES, type Module } from '@bringsel/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Siren from 'lucide-react-native/icons/siren';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section, Text, ToggleRow } from '../ui';

const ICONS = { training: CalendarDays, operations: Siren, roster: CalendarRange, equipment: Truck };

export function ModuleToggles({
  modules,
  onToggle,
}: {
  modules: Module[];
  onToggle(module: Module): unknown;
}) {
  const { t } = useTranslation();
  return (
    <Section title={t('team.modules')}>
      <RowGroup>
        {MODULES.map((module) => (
          <ToggleRow
            key={module}
            icon={ICONS[module]}
            title={t(`team.moduleNames.${module}`)}
            subtitle={t(`team.moduleHints.${module}`)}
            value={modules.includes(module)}
            onChange={() => onToggle(module)}
          />
        ))}
      </RowGroup>
      <Text variant="note" tone="muted">
        {t('team.modulesHint')}
      </Text>
    </Section>
  );
}
