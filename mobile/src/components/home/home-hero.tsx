import { AlertHero, useHomeAlert } from '../alerts/home-alert';
import { useMyDogs } from '../dogs/use-dogs';
import { MissionHero, useHomeMission } from '../missions/home-mission';
import { NextSessionHero, useNextSession } from '../sessions/next-session';
import { TrainingHero } from './training-hero';

/** What is next. An open alert or a running mission takes the place of all else. */
export function HomeHero() {
  const alert = useHomeAlert();
  const mission = useHomeMission();
  const session = useNextSession();
  const lacksDog = useMyDogs().data?.length === 0;
  if (alert || mission) {
    return (
      <>
        {alert && alert.id !== mission?.alertId && <AlertHero alert={alert} />}
        {mission && <MissionHero mission={mission} />}
      </>
    );
  }
  return (
    <>
      {session && <NextSessionHero session={session} />}
      {(!session || lacksDog) && <TrainingHero />}
    </>
  );
}
