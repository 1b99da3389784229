import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Numeral } from '@/components/ui/Numeral';
import { useLook } from '@/context/look';
import { pathPoint } from '@/lib/drawing';

import { END_ROOM, type Rule } from './markers';
import { ticksOf } from './units';

export const GRADUATIONS_WIDTH = 64;
export const LONGEST_TICK = 36;

const NUMERAL_X = (LONGEST_TICK + GRADUATIONS_WIDTH) / 2;
const TICK_LENGTHS = { cm: [LONGEST_TICK, 24, 14], in: [LONGEST_TICK, 28, 22, 16, 10] };

export function Graduations({ rule: { unit, height, mmPerPoint, reachMm } }: { rule: Rule }): ReactNode {
  const { colours } = useLook();
  const grades = ticksOf(unit, reachMm);
  const [wholes, halves] = grades;
  const yOf = (mm: number): number => END_ROOM + mm / mmPerPoint;
  return (
    <Svg aria-hidden testID="graduations" width={GRADUATIONS_WIDTH} height={height}>
      {grades.map((ticks, grade) => (
        <Path
          key={grade}
          d={ticks.map((mm) => `M${pathPoint({ x: 0, y: yOf(mm) })}h${TICK_LENGTHS[unit][grade]}`).join('')}
          stroke={grade === 0 ? colours.ink : colours.secondary}
          strokeWidth={grade === 0 ? 1.5 : 1}
        />
      ))}
      {wholes.map((mm, count) => (
        <Numeral key={count} x={NUMERAL_X} y={yOf(mm)} size={16} weight={700} tone="ink">
          {count}
        </Numeral>
      ))}
      {unit === 'in' &&
        halves.map((mm) => (
          <Numeral key={mm} x={NUMERAL_X} y={yOf(mm)} size={14}>
            ½
          </Numeral>
        ))}
      <Numeral x={NUMERAL_X} y={END_ROOM + 16} size={12}>
        {unit}
      </Numeral>
    </Svg>
  );
}
