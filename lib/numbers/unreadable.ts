/** Ends the reading of an amount. Its message is for the user. */
export class Unreadable extends Error {}

export type Problem = { kind: 'problem'; message: string };

export const problem = (message: string): Problem => ({ kind: 'problem', message });

export function orProblem<Result>(read: () => Result): Result | Problem {
  try {
    return read();
  } catch (error) {
    if (error instanceof Unreadable) return problem(error.message);
    throw error;
  }
}
