import type { Stop } from '@/lib/device/stream';

import type { PhoneControls } from '../phone/controls';
import type { RecordedRow } from './parse';

type Progress = { onSecond: (second: number) => void; onEnd: () => void };

/** Plays in real time, in place of the pose. A late tick catches up, so no sample is dropped. */
export function playRecording(
  { store, emit, sampleTime }: PhoneControls,
  rows: RecordedRow[],
  progress: Progress,
): Stop {
  const startedAt = sampleTime();
  let next = 0;
  store.setState({ isReplaying: true });

  const timer = setInterval(() => {
    const elapsed = sampleTime() - startedAt;
    for (; next < rows.length && rows[next].t <= elapsed; next++) {
      const row = rows[next];
      const t = startedAt + row.t;
      emit('accelerometer', { x: row.ax, y: row.ay, z: row.az, t });
      emit('gyroscope', { x: row.gx, y: row.gy, z: row.gz, t });
      emit('magnetometer', { x: row.mx, y: row.my, z: row.mz, t });
    }
    if (next < rows.length) return progress.onSecond(Math.floor(elapsed));
    stop();
    progress.onEnd();
  }, 20);

  function stop(): void {
    clearInterval(timer);
    store.setState({ isReplaying: false });
  }
  return stop;
}
