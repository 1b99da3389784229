import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Moved } from '@/components/drag/Moved';
import { Button } from '@/components/ui/Button';
import { Placard } from '@/components/ui/Placard';
import { Text } from '@/components/ui/Text';
import { HARDWARE_NAMES } from '@/constants/hardware';
import { useHardware } from '@/context/device';
import { useLook } from '@/context/look';

import { AngleReadout } from './AngleReadout';
import { Dial } from './Dial';
import { useTilt, type Phase } from './useTilt';

const PROMPTS: Record<Phase, string> = {
  unset: 'Lay the phone on the first surface, square to the joint.',
  settling: 'Keep still for a second.',
  shaken: 'The phone kept moving. Let it rest, then try again.',
  measuring: 'Now tip it onto the second surface, without twisting it.',
  held: 'Held. The corner between the two surfaces is the supplement.',
};

const WALL_PROMPT = 'Now tip it onto the second surface. Tilt cannot measure from wall to wall.';

function Tilting(): ReactNode {
  const { tw } = useLook();
  const { figure, phase, beganUpright, setFirst, setHeld, clear } = useTilt();
  const isHeld = phase === 'held';
  const hasReading = isHeld || phase === 'measuring';
  return (
    <>
      <Dial figure={figure}>
        {({ reach }) => (
          // The phone, seen from its side, riding on the second arm.
          <Moved by={figure} poseOf={({ b }) => ({ turn: b })} style={{ width: 26, height: 1.5 * reach }}>
            <View style={[tw('w-2.5 rounded bg-ink'), { height: reach / 2 }]} />
          </Moved>
        )}
      </Dial>
      <AngleReadout figure={figure} mode="tilt" isBlank={!hasReading} />
      <Text centred aria-live="polite" style={tw('min-h-11')}>
        {phase === 'measuring' && beganUpright ? WALL_PROMPT : PROMPTS[phase]}
      </Text>
      {hasReading ? (
        <View style={tw('flex-row gap-2')}>
          <Button label="Start again" fill="outline" size="big" style={tw('flex-1 px-3')} onPress={clear} />
          <Button
            label={isHeld ? 'Release' : 'Hold'}
            icon={isHeld ? 'play' : 'pause'}
            fill={isHeld ? 'soft' : 'solid'}
            size="big"
            style={tw('flex-1 px-3')}
            onPress={() => setHeld(!isHeld)}
          />
        </View>
      ) : (
        <Button label="Set first surface" size="big" disabled={phase === 'settling'} onPress={setFirst} />
      )}
    </>
  );
}

export function ByTilt(): ReactNode {
  if (useHardware().has('accelerometer')) return <Tilting />;
  return (
    <Placard
      icon="protractor"
      title="Tilt is not available"
      hint={`This device has no ${HARDWARE_NAMES.accelerometer}. Choose another mode above.`}
    />
  );
}
