/** Stores whatever its owner holds at the moment when it runs. */
export type Write = () => Promise<void>;

export type WriteQueue = {
  /** Resolves to whether it was stored. A write that fails is tried again with every later one. */
  submit: (write: Write) => Promise<boolean>;
  /** Quietly tries the failed writes again. */
  retry: () => Promise<void>;
};

export function createWriteQueue(onFailure: () => void): WriteQueue {
  const waiting = new Set<Write>();
  const failed = new Set<Write>();
  let lastRound = Promise.resolve();

  async function runRound(): Promise<void> {
    for (const write of new Set([...waiting, ...failed])) {
      waiting.delete(write);
      try {
        await write();
        failed.delete(write);
      } catch {
        failed.add(write);
      }
    }
  }

  function retry(): Promise<void> {
    lastRound = lastRound.then(runRound);
    return lastRound;
  }

  async function submit(write: Write): Promise<boolean> {
    waiting.add(write);
    await retry();
    const stored = !failed.has(write);
    if (!stored) onFailure();
    return stored;
  }

  return { submit, retry };
}
