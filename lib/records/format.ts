import * as v from 'valibot';

/** Raise this when an older release could misread what is written, and migrate the old format in `decode`. */
const FORMAT = 1;

const Envelope = v.object({ format: v.pipe(v.number(), v.minValue(1)), data: v.optional(v.unknown()) });

/** Turns stored data into a value, handing back whatever it could not use. */
export type Checker<Value> = {
  empty: Value;
  check: (data: unknown) => { value: Value; rejected: unknown[] };
};

/** `aside` is the text that must be kept before the key is written again. */
type Decoded<Value> = { value: Value; fault: 'damaged' | 'newer' | null; aside: string | null };

export const encode = (data: unknown): string => JSON.stringify({ format: FORMAT, data });

export function decode<Value>(text: string, { empty, check }: Checker<Value>): Decoded<Value> {
  try {
    const { format, data } = v.parse(Envelope, JSON.parse(text));
    if (format > FORMAT) return { value: empty, fault: 'newer', aside: text };
    const { value, rejected } = check(data);
    if (rejected.length > 0) return { value, fault: 'damaged', aside: encode(rejected) };
    return { value, fault: null, aside: null };
  } catch {
    return { value: empty, fault: 'damaged', aside: text };
  }
}

/** A list in which one bad record costs only itself. */
export function listOf<Item>(schema: v.GenericSchema<unknown, Item>): Checker<Item[]> {
  return {
    empty: [],
    check: (data) => {
      const value: Item[] = [];
      const rejected: unknown[] = [];
      for (const record of v.parse(v.array(v.unknown()), data)) {
        const result = v.safeParse(schema, record);
        if (result.success) value.push(result.output);
        else rejected.push(record);
      }
      return { value, rejected };
    },
  };
}

/** An object in which one bad field costs only itself. */
export function fieldsOf<Schema extends v.ObjectSchema<v.ObjectEntries, undefined>>(
  schema: Schema,
  defaults: v.InferOutput<Schema>,
): Checker<v.InferOutput<Schema>> {
  return {
    empty: defaults,
    check: (data) => {
      const fields = v.parse(v.record(v.string(), v.unknown()), data);
      const accepted: Record<string, unknown> = {};
      const rejected: unknown[] = [];
      for (const [name, field] of Object.entries(schema.entries)) {
        if (!(name in fields)) continue;
        const result = v.safeParse(field, fields[name]);
        if (result.success) accepted[name] = result.output;
        else rejected.push({ [name]: fields[name] });
      }
      return { value: { ...defaults, ...accepted }, rejected };
    },
  };
}

/** A value that makes sense only whole. */
export function wholeOf<Value>(
  schema: v.GenericSchema<unknown, Value>,
  empty: NoInfer<Value>,
): Checker<Value> {
  return { empty, check: (data) => ({ value: v.parse(schema, data), rejected: [] }) };
}
