import type { Stop } from '@/lib/device/stream';

import type { PhoneStore } from '../phone/state';

/** Runs `consume` on the computer's own camera or microphone until stopped, even while still opening. */
export function openComputerMedia(
  store: PhoneStore,
  wanted: MediaStreamConstraints,
  consume: (stream: MediaStream) => Stop,
): Stop {
  let isWanted = true;
  let stopConsuming: Stop | undefined;
  const opening = navigator.mediaDevices.getUserMedia(wanted).then(
    (stream) => {
      if (isWanted) stopConsuming = consume(stream);
      return stream.getTracks();
    },
    () => {
      store.setState({ computerMedia: 'failed' });
      return [];
    },
  );
  return () => {
    isWanted = false;
    stopConsuming?.();
    void opening.then((tracks) => tracks.forEach((track) => track.stop()));
  };
}
