import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useLook } from '@/context/look';
import type { Size } from '@/lib/drawing';
import type { PictureAngle } from '@/lib/records/entry';

/** As shares of the picture's diagonal, so that the marks are enlarged with it. */
const LINE = 1 / 250;
const RING = 1 / 20;

/** The protractor's vertex and arms over a picture of this size, edged so that they show against anything. */
export function AngleMarks({ angle, width, height }: Size & { angle: PictureAngle }): ReactNode {
  const { tw } = useLook();
  const diagonal = Math.hypot(width, height);
  const [line, ring] = [diagonal * LINE, diagonal * RING];
  const vertex = { left: angle.x * width, top: angle.y * height };
  const circle = (size: number, borderWidth: number): ViewStyle => ({
    width: size,
    height: size,
    borderWidth,
  });
  return (
    <View accessible role="img" aria-label="Measured angle" style={tw('absolute inset-0 overflow-hidden')}>
      <View style={[tw('absolute h-0 w-0 items-center justify-center'), vertex]}>
        <View style={[tw('absolute rounded-full border-card/60'), circle(ring + line, 2 * line)]} />
        {angle.arms.map((degrees, index) => (
          <View
            key={index}
            testID="saved-arm"
            style={[
              tw('absolute items-center bg-card/60'),
              { width: 2 * line, height: diagonal },
              { transform: [{ rotate: `${degrees}deg` }, { translateY: -(diagonal + ring) / 2 }] },
            ]}
          >
            <View style={[tw('flex-1 bg-accent'), { width: line }]} />
          </View>
        ))}
        <View testID="saved-vertex" style={[tw('absolute rounded-full border-accent'), circle(ring, line)]} />
      </View>
    </View>
  );
}
