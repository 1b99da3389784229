import * as v from 'valibot';

import { between, finite, timestamp, toolId } from './fields';

export const NOTE_LIMIT = 500;

const DetailSchema = v.object({ label: v.string(), value: v.string() });

/** Such as 3 of "2.5 L tin" of "Paint". Lines with the same item and pack add up in a shopping list. */
const PurchaseSchema = v.object({ item: v.string(), pack: v.string(), count: finite });

/** An angle on a picture: its vertex as shares of the width and height, and its arms in degrees clockwise from up. */
const PictureAngleSchema = v.object({ x: finite, y: finite, arms: v.tuple([finite, finite]) });

export const EntrySchema = v.object({
  id: v.string(),
  toolId,
  createdAt: timestamp,
  /** The reading as it stood on screen, with its unit. */
  headline: v.string(),
  value: v.nullable(finite),
  value2: v.nullable(finite),
  /** The symbol of the unit that both values are in. */
  unit: v.string(),
  text: v.nullable(v.string()),
  /** Relative to the document directory, whose own path can change on iOS. */
  imageUri: v.nullable(v.string()),
  pictureAngle: v.optional(v.nullable(PictureAngleSchema), null),
  lat: v.nullable(between(-90, 90)),
  lon: v.nullable(between(-180, 180)),
  note: v.string(),
  details: v.array(DetailSchema),
  purchases: v.array(PurchaseSchema),
  jobId: v.nullable(v.string()),
});

export type Detail = v.InferOutput<typeof DetailSchema>;
export type Purchase = v.InferOutput<typeof PurchaseSchema>;
export type PictureAngle = v.InferOutput<typeof PictureAngleSchema>;
export type NotebookEntry = v.InferOutput<typeof EntrySchema>;

export const BLANK_READING = {
  value: null,
  value2: null,
  unit: '',
  text: null,
  pictureAngle: null,
  lat: null,
  lon: null,
  note: '',
  details: [],
  purchases: [],
} satisfies Partial<NotebookEntry>;

/** What a tool hands over to be saved. */
export type Reading = Pick<NotebookEntry, 'headline'> &
  Partial<Pick<NotebookEntry, keyof typeof BLANK_READING>> & {
    /** A temporary picture to keep a copy of. */
    pictureUri?: string;
  };

/** Details from labels and their values, leaving out those that have none. */
export const detailsFrom = (values: Record<string, string | false | null | undefined>): Detail[] =>
  Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));

export const calibratedDetail = (isCalibrated: boolean): Detail => ({
  label: 'Calibrated',
  value: isCalibrated ? 'Yes' : 'No',
});

/** An entry's text, unless its headline already says it all. */
export const textBeyondHeadline = ({ text, headline }: NotebookEntry): string | null =>
  text === headline ? null : text;
