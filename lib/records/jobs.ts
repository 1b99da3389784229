import * as v from 'valibot';

import { foldText } from '@/lib/fold';

export const JOB_NAME_LIMIT = 40;

/** An entry whose job no longer exists is simply unfiled, so deleting a job touches no entry. */
export const JobSchema = v.object({ id: v.string(), name: v.string(), isCurrent: v.boolean() });

export type Job = v.InferOutput<typeof JobSchema>;

export const currentJob = (jobs: readonly Job[]): Job | undefined => jobs.find((job) => job.isCurrent);

export const jobById = (jobs: readonly Job[], id: string | null): Job | undefined =>
  jobs.find((job) => job.id === id);

/** Null leaves no job current. */
export const withCurrent = (jobs: readonly Job[], id: string | null): Job[] =>
  jobs.map((job) => ({ ...job, isCurrent: job.id === id }));

/** The name as it is stored, or why it cannot be used. */
export function readJobName(typed: string, others: readonly Job[]): { name: string; problem: string | null } {
  const name = typed.trim().replace(/\s+/g, ' ');
  if (name === '') return { name, problem: 'Give the job a name' };
  const twin = others.find((job) => foldText(job.name) === foldText(name));
  return { name, problem: twin ? `There is already a job called “${twin.name}”` : null };
}
