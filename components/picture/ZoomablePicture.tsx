import { useEffect, useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Stage } from '@/components/ui/Stage';
import { useLook } from '@/context/look';
import type { Size } from '@/lib/drawing';
import { fitInto, MAX_SCALE, UNZOOMED, zoomAbout, type Fit, type Framing } from '@/lib/pictures/framing';

import { PanButtons, ZoomButtons } from './OverlayButtons';
import { useFraming } from './useFraming';

/** Phones decode a picture only to the size of its view, so it is laid out this much larger and scaled down. */
const OVERSIZE = 3;
const BUTTON_ZOOM = 2;
const DOUBLE_TAP_ZOOM = 3;
/** As a share of the window. */
const BUTTON_PAN = 0.4;
/** Less than a scroll view needs, so that a zoomed picture wins the drag. */
const PAN_SLOP = 2;

type Props = {
  uri: string;
  label: string;
  fit?: Fit;
  onDrawn?: () => void;
  marks?: (size: Size) => ReactNode;
};

/** Null until it is known, and for a file that is no picture. */
function usePixelSize(uri: string): Size | null {
  const [size, setSize] = useState<Size | null>(null);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setSize({ width, height }),
      () => setSize(null),
    );
  }, [uri]);
  return size;
}

function Framed({
  uri,
  label,
  fit = 'contain',
  onDrawn,
  marks,
  window,
}: Props & { window: Size }): ReactNode {
  const { tw } = useLook();
  const fitted = fitInto(usePixelSize(uri) ?? window, window, fit);
  const { shown, scale, follow, glide } = useFraming(fitted, window);
  const isZoomed = scale > 1;

  const shiftBy = (x: number, y: number) => (now: Framing) => ({ ...now, x: now.x + x, y: now.y + y });
  const zoomAt = (factor: number, x: number, y: number) => (now: Framing) =>
    zoomAbout(now, factor, { x: x - window.width / 2, y: y - window.height / 2 });

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => follow(zoomAt(scaleChange, focalX, focalY))),
    Gesture.Pan()
      .runOnJS(true)
      .enabled(isZoomed)
      .minDistance(PAN_SLOP)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => follow(shiftBy(changeX, changeY))),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart(({ x, y }) => glide(isZoomed ? () => UNZOOMED : zoomAt(DOUBLE_TAP_ZOOM, x, y))),
  );

  const moved = useAnimatedStyle(() => {
    const now = shown.get();
    return { transform: [{ translateX: now.x }, { translateY: now.y }, { scale: now.scale / OVERSIZE }] };
  });

  return (
    <View style={window}>
      <GestureDetector gesture={gestures} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View collapsable={false} style={tw('absolute inset-0 items-center justify-center overflow-hidden')}>
          <Animated.View style={[tw('pointer-events-none'), moved]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              resizeMode={fit}
              fadeDuration={0}
              style={{ width: fitted.width * OVERSIZE, height: fitted.height * OVERSIZE }}
              onLoadEnd={onDrawn}
            />
            {marks?.({ width: fitted.width * OVERSIZE, height: fitted.height * OVERSIZE })}
          </Animated.View>
        </View>
      </GestureDetector>
      {isZoomed && (
        <PanButtons
          onStep={(x, y) => glide(shiftBy(-x * BUTTON_PAN * window.width, -y * BUTTON_PAN * window.height))}
        />
      )}
      <ZoomButtons
        zoom={(scale - 1) / (MAX_SCALE - 1)}
        onStep={(direction) => glide((now) => zoomAbout(now, BUTTON_ZOOM ** direction))}
      />
    </View>
  );
}

/** Fills its parent with a picture that can be pinched, dragged, double-tapped or moved by buttons. */
export function ZoomablePicture(props: Props): ReactNode {
  return <Stage minHeight={0}>{(window) => <Framed key={props.uri} {...props} window={window} />}</Stage>;
}
