import { AVAILABILITY_STATES, type AvailabilityState } from '@bringsel/core';
import { isEqual } from 'es-toolkit';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { space, useTheme, WASH } from '../../theme';
import { AVAILABILITY_LOOKS } from './availability-looks';

const HEIGHT = 36;

/** A tick, a dash and a cross, drawn from a cell's middle. */
const MARKS: Record<AvailabilityState, string> = {
  available: 'm-4 0l3 3l5 -6',
  limited: 'm-4 0h8',
  off: 'm-3 -3l6 6m0 -6l-6 6',
};

type Props = { name: string; states: (AvailabilityState | undefined)[]; dayWidth: number };

/** One member's month as six paths. A view for each of the grid's cells would be too slow to open. */
export const DayStrip = memo(function DayStrip({ name, states, dayWidth }: Props) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const groups = AVAILABILITY_STATES.map((state) => ({
    state,
    columns: states.flatMap((own, column) => (own === state ? column : [])),
  })).filter(({ columns }) => columns.length > 0);
  const words = groups.map(
    ({ state, columns }) =>
      `${t(`roster.states.${state}`)} ${columns.map((column) => column + 1).join(', ')}`,
  );
  const cell = `h${dayWidth - 2}v${HEIGHT - space.sm}h${2 - dayWidth}z`;

  return (
    <View accessible role="img" aria-label={`${name}: ${words.join('; ') || t('roster.states.unknown')}`}>
      <Svg width={dayWidth * states.length} height={HEIGHT}>
        {groups.map(({ state, columns }) => {
          const { tone } = AVAILABILITY_LOOKS[state];
          return (
            <Fragment key={state}>
              <Path
                d={columns.map((column) => `M${column * dayWidth + 1} ${space.xs}${cell}`).join('')}
                fill={color[WASH[tone]]}
              />
              <Path
                d={columns
                  .map((column) => `M${(column + 0.5) * dayWidth} ${HEIGHT / 2}${MARKS[state]}`)
                  .join('')}
                stroke={color[tone]}
                strokeWidth={1.5}
                strokeLinecap="round"
                strokeLinejoin="round"
                fill="none"
              />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}, isEqual);
