// Bundles both phone apps, and fails if one holds anything meant for the browser or for development.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { run } from './run';

const OUTPUT = 'dist/phones';
const UNWANTED_SOURCE =
  /^\/(dev|test)\/|^\/src\/.*\.web\.tsx?$|node_modules\/(tesseract|onnxruntime|canvaskit-wasm|modern-screenshot|react-image-crop\/|react-native-web\/)/;
const UNWANTED_FILE = /\.(onnx|ort|traineddata.*)$/;

run(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT}${process.arch === 'arm64' && process.platform === 'linux' ? ' --no-bytecode' : ''}`,
);

const files = readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' }).map((file) => join(OUTPUT, file));
const unwanted = files.filter((file) => UNWANTED_FILE.test(file));

for (const os of ['ios', 'android']) {
  const map = files.find((file) => file.includes(join('js', os)) && file.endsWith('.map'));
  if (!map) throw new Error(`There is no ${os} bundle`);
  const { sources } = JSON.parse(readFileSync(map, 'utf8')) as { sources: string[] };
  if (!sources.includes('/src/platform/recognizer/index.ts'))
    throw new Error(`The ${os} bundle lacks ML Kit's adapter`);
  unwanted.push(...sources.filter((source) => UNWANTED_SOURCE.test(source)));
  console.log(
    `${os}: ${sources.length} modules, ${(statSync(map.replace(/\.map$/, '')).size / 1e6).toFixed(1)} MB`,
  );
}

if (unwanted.length > 0) throw new Error(`A phone bundle holds:\n${unwanted.join('\n')}`);
