import { polygonAreaM2, type CheckIn } from '@bringsel/core';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import type { Person } from '../../lib/missions/deployment';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import type { Review, ReviewedAssignment, ReviewedTrack } from './use-review';

/** The wording that the screen and the printed report share. */
export function useReviewWords({ deployment, gaps, sweepWidthM }: Review) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const width = format.distance(sweepWidthM, format.imperial ? 0 : 1);

  const span = (from: number, to: number) =>
    `${format.dateAndTime(from)} – ${dayjs(from).isSame(to, 'day') ? format.time(to) : format.dateAndTime(to)}`;

  return {
    width,
    span,

    /** Rounded down, so that an area with a gap never reads 100%. */
    coverage({ id }: ReviewedAssignment) {
      const percent = gaps.percentOf(id);
      return percent === undefined
        ? null
        : t('review.covered', { percent: format.percent(Math.floor(percent)), width });
    },

    task: ({ searchType, areaPolygon, callSign }: ReviewedAssignment) =>
      joinParts(
        t(`searchTypes.${searchType}`),
        areaPolygon && format.area(polygonAreaM2(areaPolygon)),
        callSign,
      ),

    team: ({ memberIds, helperNames, dogName }: ReviewedAssignment) =>
      joinParts([...memberIds.map(nameOf), ...helperNames].join(', '), dogName),

    carrier: ({ role, dogId, ownerId }: ReviewedTrack) =>
      (role === 'dog' && deployment.data?.dogNames[dogId ?? '']) || nameOf(ownerId),

    trackFacts: ({ role, pointCount, distanceM, standsIn }: ReviewedTrack) =>
      joinParts(
        t(`trackRoles.${role}`),
        standsIn && t('review.livePositions'),
        pointCount > 0 && format.distance(distanceM),
        pointCount > 0 ? t('review.points', { count: pointCount }) : t('review.pointsMissing'),
      ),

    person: ({ userId, helperName }: Person) => helperName ?? nameOf(userId),

    stay: ({ inAt, outAt }: CheckIn) =>
      outAt === null
        ? joinParts(format.dateAndTime(inAt), t('review.notCheckedOut'))
        : `${span(inAt, outAt)} (${format.duration((outAt - inAt) / 1000)})`,
  };
}

export type ReviewWords = ReturnType<typeof useReviewWords>;
