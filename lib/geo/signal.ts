import type { Fix, LocationReceiver, LocationService } from '@/lib/device/location';
import type { Stop, Stream } from '@/lib/device/stream';

const CHECK_MS = 2000;
const STALE_MS = 15_000;
const SLOW_MS = 30_000;
export const POOR_ACCURACY_M = 50;
/** Below this, a receiver's own wander looks like movement. */
export const STILL_MPS = 0.5;

export type SignalStatus = 'waiting' | 'slow' | 'good' | 'poor' | 'stale' | 'approximate' | 'off' | 'failed';

export type Signal = {
  /** The latest, however old. */
  fix: Fix | null;
  status: SignalStatus;
  /** The age of a fix that is too old to trust, or null. */
  staleMs: number | null;
};

export const NO_SIGNAL: Signal = { fix: null, status: 'waiting', staleMs: null };

/** The receiver's fixes with how far to trust them. It starts the receiver again after a fault or a switch-off. */
export function signalOf(receiver: LocationReceiver): Stream<Signal> {
  // Kept between listens, so that the last fix is still there after a spell in the background.
  let fix: Fix | null = null;
  let takenAt = 0;
  let service: LocationService = 'precise';

  return {
    listen(onSignal) {
      let startedAt = Date.now();
      let previousAt = Infinity;
      let hasFailed = false;
      let isListening = true;
      let stopWatch: Stop | null = null;

      function statusOf(isStale: boolean): SignalStatus {
        if (service !== 'precise') return service;
        if (hasFailed) return 'failed';
        if (!fix) return Date.now() - startedAt < SLOW_MS ? 'waiting' : 'slow';
        if (isStale) return 'stale';
        return (fix.accuracyM ?? 0) > POOR_ACCURACY_M ? 'poor' : 'good';
      }

      function report(): void {
        const age = Date.now() - takenAt;
        const isStale = fix !== null && age > STALE_MS;
        onSignal({ fix, status: statusOf(isStale), staleMs: isStale ? age : null });
      }

      function take(next: Fix): void {
        // The first fix may come from a cache. Later ones are timed on arrival, as the phone's clock may be out.
        takenAt = next.at > previousAt ? Date.now() : Math.min(next.at, Date.now());
        previousAt = next.at;
        fix = next;
        hasFailed = false;
        report();
      }

      function release(): void {
        stopWatch?.();
        stopWatch = null;
      }

      function fail(): void {
        release();
        hasFailed = true;
        report();
      }

      async function check(): Promise<void> {
        const found = await receiver.service().catch(() => service);
        if (!isListening) return;
        if (service === 'off' && found !== 'off') {
          release();
          hasFailed = false;
          startedAt = Date.now();
        }
        service = found;
        if (service !== 'off') stopWatch ??= receiver.listen(take, fail);
        report();
      }

      // Now, not when the phone answers: a fix from before the pause must never pass for a fresh one.
      report();
      stopWatch = receiver.listen(take, fail);
      void check();
      // Android's quick settings switch location on and off without telling the app.
      const checks = setInterval(() => {
        if (service !== 'precise' || Date.now() - takenAt > CHECK_MS) void check();
      }, CHECK_MS);

      return () => {
        isListening = false;
        clearInterval(checks);
        release();
      };
    },
  };
}

/** "40 s", "5 min", "3 h" or "2 days". */
export function formatAge(ms: number): string {
  const minutes = Math.floor(ms / 60_000);
  if (minutes < 1) return `${Math.max(0, Math.floor(ms / 1000))} s`;
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`;
}
