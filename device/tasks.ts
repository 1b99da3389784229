type Queue = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A failure reaches only its own caller. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** For work whose failure costs the user nothing, and about which they could do nothing. */
export async function bestEffort(task: () => unknown): Promise<void> {
  try {
    await task();
  } catch {
    return;
  }
}
