/** A temporary file. Whoever receives one must `discard` it. */
export type Picture = { uri: string; width: number; height: number };

export type ImageStore = {
  /** Copies a temporary picture into the app's documents. Resolves to its path relative to them. */
  write: (temporaryUri: string) => Promise<string>;
  /** Deletes a kept picture. A missing file is ignored. */
  delete: (path: string) => Promise<void>;
  /** The paths of all kept pictures. */
  kept: () => Promise<string[]>;
  /** The URI of a kept picture, or null if its file is gone. */
  locate: (path: string) => Promise<string | null>;
  /** Deletes a temporary picture. Never rejects: the next `sweep` takes what it leaves. */
  discard: (temporaryUri: string) => Promise<void>;
  /** Deletes temporary pictures that an interrupted run left behind. Never rejects. */
  sweep: () => Promise<void>;
};

/** Resolves to null if the user cancels. */
export type PicturePicker = () => Promise<Picture | null>;

export type TextFrame = { left: number; top: number; right: number; bottom: number };

/** `frame` is in pixels. It is null where the recogniser gives only lines, already in order. */
export type TextLine = { text: string; frame: TextFrame | null };

/** Resolves to blocks (paragraphs) of lines: none if there is no text. Rejects if it cannot read the picture. */
export type TextRecogniser = (uri: string) => Promise<TextLine[][]>;
