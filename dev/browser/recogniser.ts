import { createWorker, OEM, type Line, type Worker } from 'tesseract.js';

import type { TextLine, TextRecogniser } from '@/lib/device/pictures';

/** Out of 100. Below this, Tesseract is reading edges and shadows as letters. */
const LEAST_CONFIDENCE = 60;

let starting: Promise<Worker> | undefined;

/** `dev/serve-ocr.js` puts these files in place. Left to itself, Tesseract fetches them from the internet. */
function startWorker(): Promise<Worker> {
  return new Promise((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: '/ocr/worker.min.js',
      corePath: '/ocr/tesseract-core-simd-lstm.wasm.js',
      langPath: '/ocr',
      cacheMethod: 'none',
      errorHandler: reject,
    }).then(resolve, reject);
  });
}

const toTextLine = ({ text, bbox }: Line): TextLine => ({
  text: text.trim(),
  frame: { left: bbox.x0, top: bbox.y0, right: bbox.x1, bottom: bbox.y1 },
});

const isText = ({ text, confidence }: Line): boolean => confidence >= LEAST_CONFIDENCE && /\w/.test(text);

export const recogniseText: TextRecogniser = async (uri) => {
  // Read first: the app may discard the picture while the worker is still starting.
  const picture = await (await fetch(uri)).blob();
  starting ??= startWorker().catch((error: unknown) => {
    starting = undefined;
    throw error;
  });
  const { data } = await (await starting).recognize(picture, {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .map(({ lines }) => lines.filter(isText).map(toTextLine))
    .filter((lines) => lines.length > 0);
};
