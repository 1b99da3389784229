import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Handle } from '@/components/drag/Handle';
import { Knob } from '@/components/drag/Knob';
import { Moved } from '@/components/drag/Moved';
import type { Movable } from '@/components/drag/useMovable';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';

import { Graduations, GRADUATIONS_WIDTH, LONGEST_TICK } from './Graduations';
import { END_ROOM, gapOf, MARKER_NAMES, nudgeMarker, onRule, type Markers, type Rule } from './markers';
import { lengthIn } from './units';

/** Each handle has a lane of its own, so that both can be held however close the markers are. */
const LANE = 2 * END_ROOM;
const LANE_LEFT = { a: GRADUATIONS_WIDTH, b: GRADUATIONS_WIDTH + LANE };
const WIDTH = LANE_LEFT.b + LANE + 2;

/** The rule itself, with its two markers. */
export function Blade({ rule, markers }: { rule: Rule; markers: Movable<Markers> }): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  const { unit, height, mmPerPoint, reachMm } = rule;
  return (
    <View style={[tw('overflow-hidden border-r border-edge bg-card'), { width: WIDTH, height }]}>
      <Moved
        by={markers}
        poseOf={(at) => ({ y: (at.a + at.b) / 2 / mmPerPoint, stretch: gapOf(at) / mmPerPoint / height })}
        style={[tw('inset-x-0 bg-accentGlow/14'), { top: END_ROOM - height / 2, height }]}
      />
      <Graduations rule={rule} />
      {MARKER_NAMES.map((name) => (
        <Moved
          key={name}
          by={markers}
          poseOf={(at) => ({ y: at[name] / mmPerPoint })}
          style={[tw('inset-x-0 h-0.5 flex-row justify-between'), { top: END_ROOM - 1 }]}
        >
          {/* In two parts, so that it does not strike through a numeral. */}
          <View style={[tw('bg-accent'), { width: LONGEST_TICK }]} />
          <View style={[tw('bg-accent'), { width: WIDTH - GRADUATIONS_WIDTH }]} />
        </Moved>
      ))}
      {MARKER_NAMES.map((name) => (
        <Handle
          key={name}
          by={markers}
          poseOf={(at) => ({ x: LANE_LEFT[name], y: at[name] / mmPerPoint })}
          dragged={(from, { y }) => ({ [name]: onRule(from[name] + y * mmPerPoint, rule) })}
          style={tw('left-0 top-0')}
        >
          <Knob
            by={markers}
            nudged={nudgeMarker(name, rule)}
            letter={name.toUpperCase()}
            label={`Marker ${name.toUpperCase()}`}
            testID={`marker-${name}`}
            spokenOf={(at) => ({
              now: at[name],
              max: reachMm,
              text: `${lengthIn(unit, at[name], mark).figure} ${unit}`,
            })}
          />
        </Handle>
      ))}
    </View>
  );
}
