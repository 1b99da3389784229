/** Ends the reading of an amount. Its message is for the user. */
export class Unreadable extends Error {}

export type Problem = {
  kind: 'problem';
  message: string;
  /** The text may be on its way to a good amount, as "3/" is, and "-5" for a length is not. */
  mayBeHalfTyped?: boolean;
};

export const problem = (message: string): Problem => ({ kind: 'problem', message });

export const halfTyped = (message: string): Problem => ({ ...problem(message), mayBeHalfTyped: true });

export function orProblem<Result>(read: () => Result): Result | Problem {
  try {
    return read();
  } catch (error) {
    if (error instanceof Unreadable) return halfTyped(error.message);
    throw error;
  }
}
