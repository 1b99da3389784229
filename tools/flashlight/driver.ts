import type { TorchControl } from '@/lib/device/torch';

export type Driver = {
  /**
   * Sends a level, 0 for off, once the torch has answered the last call. Only the newest waits: with a queue,
   * a slow torch would go on flashing after it was turned off.
   */
  follow: (level: number) => void;
  /** Does not wait, as the app may be about to lose its turn to run. */
  putOut: () => void;
};

export function createDriver(torch: TorchControl, onFault: () => void): Driver {
  let waiting: number | null = null;
  /** Null after a failed call, when the torch could be in any state. */
  let sent: number | null = 0;
  let callsUnderWay = 0;

  const call = async (level: number): Promise<void> => (level > 0 ? torch.set(level) : torch.off());

  function send(level: number): void {
    waiting = null;
    if (level === sent) return;
    sent = level;
    callsUnderWay += 1;
    void call(level)
      .catch(() => {
        sent = null;
        onFault();
      })
      .finally(() => {
        callsUnderWay -= 1;
        if (waiting !== null) follow(waiting);
      });
  }

  function follow(level: number): void {
    if (callsUnderWay > 0) waiting = level;
    else send(level);
  }

  return { follow, putOut: () => send(0) };
}
