import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/Button';
import { useLook } from '@/context/look';
import { countOf } from '@/lib/words';

import { viewOf } from './camera';
import { Drawing, type DrawingProps } from './Drawing';
import { dotsOf, pointAt } from './points';
import { panned, zoomed, type MapView } from './view';

type Props = DrawingProps & { onChoose: (id: string | null) => void };

/** The gestures and buttons that move the map. Only the drawing inside renders as they do. */
export function Chart({ onChoose, ...drawn }: Props): ReactNode {
  const { tw } = useLook();
  const { frame, camera, signal, points } = drawn;
  const isFollowing = useStore(camera, ({ mode }) => mode === 'follow');
  const hasFix = useStore(signal, ({ fix }) => fix !== null);
  const view = (): MapView => viewOf(camera.getState(), points, signal.getState().fix, frame);
  const show = (next: MapView, follows = false): void =>
    camera.setState({ mode: follows ? 'follow' : 'free', view: next }, true);

  const zoomAt = (x: number, y: number, factor: number): void =>
    show(zoomed(view(), factor, { x: x - frame.width / 2, y: y - frame.height / 2 }));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(6)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => show(panned(view(), changeX, changeY)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoomAt(focalX, focalY, scaleChange));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(40)
    .onStart(({ x, y }) => zoomAt(x, y, 2));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((at) => onChoose(pointAt(at, dotsOf(points, view(), frame))?.id ?? null));

  return (
    <View style={[tw('overflow-hidden rounded-3xl bg-card'), frame]}>
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), Gesture.Exclusive(doubleTap, tap))}
      >
        <View
          testID="map"
          accessible
          role="img"
          aria-label={`Map with ${countOf(points.length, 'saved point')}`}
          collapsable={false}
        >
          <Drawing {...drawn} />
        </View>
      </GestureDetector>
      <View
        style={tw('pointer-events-none absolute inset-0 rounded-3xl border border-accent/30 bg-accentGlow/6')}
      />
      <View style={tw('absolute bottom-2.5 right-2.5 gap-1')}>
        <IconButton label="Zoom in" icon="add" round onPress={() => show(zoomed(view(), 2), isFollowing)} />
        <IconButton
          label="Zoom out"
          icon="remove"
          round
          onPress={() => show(zoomed(view(), 0.5), isFollowing)}
        />
        <IconButton
          label="Fit all"
          icon="scan-outline"
          round
          onPress={() => camera.setState({ mode: 'all' }, true)}
        />
        <IconButton
          label="Follow me"
          role="switch"
          aria-checked={isFollowing}
          icon={isFollowing ? 'navigate' : 'navigate-outline'}
          fill={isFollowing ? 'solid' : 'outline'}
          round
          disabled={!hasFix}
          onPress={() => show(view(), !isFollowing)}
        />
      </View>
    </View>
  );
}
