const { cpSync } = require('node:fs');
const path = require('node:path');

const FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Tesseract loads these by URL, and Metro cannot serve a script as an asset, so they go in public/. */
module.exports = function serveOcr(projectRoot) {
  for (const file of FILES) {
    cpSync(require.resolve(file), path.join(projectRoot, 'public/ocr', path.basename(file)));
  }
};
