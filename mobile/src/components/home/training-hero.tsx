import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../lib/db/hooks';
import { useProfile } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { useMyDogs } from '../dogs/use-dogs';
import { useOnceArrived } from '../sync/use-once-arrived';
import { logTraining } from '../training/training-list';
import { Button, SkeletonRows } from '../ui';
import { HeroCard } from './hero-card';

/** What is next for a handler whose team asks nothing of them. */
export function TrainingHero() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: handlerId, displayName } = useProfile();
  const { data: dogs } = useOnceArrived(useMyDogs());
  const { data: latest } = useRecords('trainingRecord', {
    where: { handlerId },
    orderBy: 'date',
    descending: true,
    limit: 1,
  });
  if (!dogs || !latest) return <SkeletonRows />;

  const eyebrow = t('home.welcome', { name: displayName.split(' ')[0] });
  if (dogs.length === 0) {
    return (
      <HeroCard eyebrow={eyebrow} title={t('dogs.empty')} text={t('dogs.emptyHint')}>
        <Button label={t('dogs.addFirst')} onPress={() => router.push('/dogs/new')} />
      </HeroCard>
    );
  }

  function describeLatest() {
    const [last] = latest!;
    if (!last) return t('home.noTraining');
    const dog = dogs!.find(({ id }) => id === last.dogId)?.name;
    if (last.nextFocus) return t('home.nextFocus', { dog, focus: last.nextFocus });
    return t('home.lastTrained', {
      dog,
      type: t(`searchTypes.${last.type}`),
      when: format.fromNow(last.date),
    });
  }

  return (
    <HeroCard eyebrow={eyebrow} title={t('home.ready')} text={describeLatest()}>
      <Button label={t('home.record')} onPress={() => router.navigate('/record')} />
      <Button kind="plain" label={t('training.log')} onPress={() => logTraining(null)} />
    </HeroCard>
  );
}
