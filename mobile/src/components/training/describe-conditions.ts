import type { TrainingRecord } from '@bringsel/core';
import i18next from 'i18next';
import type { Format } from '../../lib/format';

/** Those optional fields of a training that are filled in, in words. */
export function describeConditions(training: TrainingRecord, format: Format) {
  const { t } = i18next;
  const { terrain, wind, precipitation, blinding, temperatureC } = training;
  const minutes = (count: number | null) => count !== null && format.duration(count * 60);
  const tally = (count: number | null) => count !== null && String(count);
  const values = {
    duration: minutes(training.durationMin),
    trailAge: minutes(training.trailAgeMin),
    place: training.place,
    terrain: terrain && t(`training.terrains.${terrain}`),
    temperature: temperatureC !== null && format.temperature(temperatureC),
    wind: wind && t(`training.winds.${wind}`),
    precipitation: precipitation && t(`training.precipitations.${precipitation}`),
    blinding: blinding && t(`training.blindings.${blinding}`),
    scentArticle: training.scentArticle,
    hidesPlaced: tally(training.hidesPlaced),
    hidesFound: tally(training.hidesFound),
    falseAlerts: tally(training.falseAlerts),
  };
  return Object.entries(values).flatMap(([name, value]) =>
    value ? { label: t(`training.${name as keyof typeof values}`), value } : [],
  );
}
