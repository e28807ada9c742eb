import { useTranslation } from 'react-i18next';
import type { Recording } from '../../lib/recording';
import { Tag } from '../ui';

export function StateTag({ state }: Pick<Recording, 'state'>) {
  const { t } = useTranslation();
  return <Tag tone={state === 'running' ? 'signal' : 'caution'} label={t(`recording.states.${state}`)} />;
}
