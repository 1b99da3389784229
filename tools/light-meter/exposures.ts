import type { CameraSession, Exposure } from '@/lib/device/camera';
import type { Stream } from '@/lib/device/stream';

/** Also lets auto-exposure settle before the first frame. */
const PAUSE_MS = 800;

/** Meters one frame after another. Null stands for a frame that failed or told no exposure. */
export const exposuresOf = (session: CameraSession): Stream<Exposure | null> => ({
  listen(onSample) {
    let isStopped = false;
    let pause = setTimeout(meterFrame, PAUSE_MS);

    async function meterFrame(): Promise<void> {
      const exposure = await session.meter().catch(() => null);
      if (isStopped) return;
      pause = setTimeout(meterFrame, PAUSE_MS);
      onSample(exposure);
    }

    return () => {
      isStopped = true;
      clearTimeout(pause);
    };
  },
});
