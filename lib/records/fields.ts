import * as v from 'valibot';

import { TOOL_IDS } from '@/constants/catalogue';

export const finite = v.pipe(v.number(), v.finite());
export const timestamp = v.pipe(v.string(), v.isoTimestamp());
export const toolId = v.picklist(TOOL_IDS);

export const between = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const wholeBetween = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(between(min, max), v.integer());
