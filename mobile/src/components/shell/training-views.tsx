import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen, Segmented, useWideScreen, type ScreenProps } from '../ui';
import { TRAINING_VIEWS } from './destinations';

type Props = Pick<ScreenProps, 'actions' | 'layout' | 'children'> & { view: 'log' | 'tracks' | 'programs' };

/** The frame that Log, Tracks and Programs share. On wide screens the sidebar lists them instead. */
export function TrainingViewScreen({ view, layout = 'list', ...screen }: Props) {
  const { t } = useTranslation();
  const wide = useWideScreen();
  const { href } = TRAINING_VIEWS.find(({ name }) => name === view)!;
  const options = TRAINING_VIEWS.map((option) => ({ value: option.href, label: t(`nav.${option.name}`) }));
  return (
    <Screen
      title={t(wide && view !== 'log' ? `nav.${view}` : 'nav.training')}
      toolbar={
        !wide && <Segmented options={options} value={href} onChange={(chosen) => router.navigate(chosen)} />
      }
      layout={layout}
      {...screen}
    />
  );
}
