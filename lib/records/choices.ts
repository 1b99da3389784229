import * as v from 'valibot';

import { fieldsOf, wholeOf } from './format';
import type { UnitSystem } from './settings';

/** Each tool's last units, mode and inputs, by a name of its own. The tool checks them as it reads them. */
export type StoredChoices = Record<string, unknown>;

const Fields = v.record(v.string(), v.unknown());

export const choicesChecker = wholeOf(Fields, {});

export type Choices<Value> = { name: string; read: (stored: unknown) => Value };

/** A choice that is missing or no longer valid reads as its default. */
export function defineChoices<Schema extends v.ObjectSchema<v.ObjectEntries, undefined>>(
  name: string,
  schema: Schema,
  defaults: v.InferOutput<Schema>,
): Choices<v.InferOutput<Schema>> {
  const { check } = fieldsOf(schema, defaults);
  return { name, read: (stored) => (v.is(Fields, stored) ? check(stored).value : defaults) };
}

/** For typed sizes, which mean something else in the other unit system. */
export function defineChoicesPerSystem<Schema extends v.ObjectSchema<v.ObjectEntries, undefined>>(
  name: string,
  schema: Schema,
  defaults: (system: UnitSystem) => v.InferOutput<Schema>,
): Record<UnitSystem, Choices<v.InferOutput<Schema>>> {
  return {
    metric: defineChoices(`${name}.metric`, schema, defaults('metric')),
    imperial: defineChoices(`${name}.imperial`, schema, defaults('imperial')),
  };
}
