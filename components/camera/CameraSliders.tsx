import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';

import type { ZoomProps } from './PinchToZoom';
import { useMagnification } from './useMagnification';
import { STEPS_PER_TAP, ZOOM_STEPS } from './zoom';

type Props = ComponentProps<typeof Slider> & { text: string | null };

/** A slider with its name and setting beside it, so that it takes only one row from the picture. */
export function CameraSlider({ text, ...slider }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('flex-row items-center gap-2')}>
      <View style={tw('min-w-16 pl-1')}>
        <Text kind="label">{slider.label}</Text>
        {text !== null && (
          <Text kind="heading" tabular>
            {text}
          </Text>
        )}
      </View>
      <View style={tw('flex-1')}>
        <Slider {...slider} />
      </View>
    </View>
  );
}

export function ZoomSlider({ camera, zoom, onZoom }: ZoomProps): ReactNode {
  const magnification = useMagnification(camera, zoom);
  return (
    <CameraSlider
      label="Zoom"
      text={magnification}
      spoken={magnification ?? `${Math.round(zoom * 100)}%`}
      value={Math.round(zoom * ZOOM_STEPS)}
      min={0}
      max={ZOOM_STEPS}
      step={1}
      nudge={STEPS_PER_TAP}
      onChange={(steps) => onZoom(steps / ZOOM_STEPS)}
    />
  );
}
