import type { Stop, Stream } from '@/lib/device/stream';

type Listener<Sample> = { emit: (sample: Sample) => void; fail: (error: unknown) => void };

/** Keeps a stream's promises for hardware that may throw, start slowly or report late. */
export function createStream<Sample>(
  open: (listener: Listener<Sample>) => Stop | Promise<Stop>,
): Stream<Sample> {
  return {
    listen(onSample, onFault) {
      let isListening = true;
      let close: Stop | undefined;
      const emit = (sample: Sample): void => {
        if (isListening) onSample(sample);
      };
      const fail = (error: unknown): void => {
        if (isListening) onFault?.(error);
      };
      const onOpen = (stop: Stop): void => {
        if (isListening) close = stop;
        else stop();
      };

      try {
        const opening = open({ emit, fail });
        if (typeof opening === 'function') onOpen(opening);
        else opening.then(onOpen).catch(fail);
      } catch (error) {
        // Reported later, so that the caller holds its stop function by then.
        Promise.reject(error).catch(fail);
      }

      return () => {
        isListening = false;
        close?.();
        close = undefined;
      };
    },
  };
}

/** Opens the source once for all listeners. One that joins late starts from the latest sample or fault. */
export function shareStream<Sample>(source: Stream<Sample>): Stream<Sample> {
  type Report = (listener: Listener<Sample>) => void;
  const listeners = new Set<Listener<Sample>>();
  let latest: Report | undefined;
  let close: Stop | undefined;

  function broadcast(report: Report): void {
    latest = report;
    [...listeners].forEach(report);
  }

  return createStream((listener) => {
    listeners.add(listener);
    if (latest) void Promise.resolve().then(() => latest?.(listener));
    close ??= source.listen(
      (sample) => broadcast(({ emit }) => emit(sample)),
      (error) => broadcast(({ fail }) => fail(error)),
    );
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      close?.();
      close = latest = undefined;
    };
  });
}
