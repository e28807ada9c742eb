import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { IconButton, Inline, Text } from '../ui';

export const monthOf = (day: string) => day.slice(0, 7);

type Props = { month: string; onChange(month: string): void; unit?: 'month' | 'year' };

/** `month` is `YYYY-MM`. */
export function MonthStepper({ month, onChange, unit = 'month' }: Props) {
  const { t } = useTranslation();
  const first = dayjs(`${month}-01`);
  const step = (by: number) => () => onChange(first.add(by, unit).format('YYYY-MM'));
  return (
    <Inline>
      <IconButton icon={ChevronLeft} label={t(`roster.previous.${unit}`)} onPress={step(-1)} />
      <Text variant="heading" role="heading" aria-level={2} aria-live="polite" centered grow>
        {first.format(unit === 'month' ? 'MMMM YYYY' : 'YYYY')}
      </Text>
      <IconButton icon={ChevronRight} label={t(`roster.next.${unit}`)} onPress={step(1)} />
    </Inline>
  );
}
