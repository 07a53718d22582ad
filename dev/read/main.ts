import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';

import { localDay } from '@/domain/dates';
import { DEFAULT_EXCLUDED_WORDS } from '@/domain/reading/excluded-words';
import { checkImageFile, type ImageFileFailure } from '@/jobs/check-image-file';
import { scanText, type Findings } from '@/jobs/scan';

import { pageFromJson, pageToJson } from './recognition-json';
import { openScanner, type Scanner } from './scanner';

const USAGE = `Usage: npm run -s read -- [--boxes FOLDER] FILE...
Reads images or recognition JSON, and prints one JSON line for each.
  --boxes FOLDER  also write each image's recognition JSON there, with any ID number in it`;

const REFUSALS: Record<ImageFileFailure | 'imageUnreadable', string> = {
  fileEmpty: 'The file is empty',
  fileTooLarge: 'The file is over 60 MB',
  tooManyPixels: 'The image is over 120 megapixels',
  notAnImage: 'The file is not an image',
  imageCut: 'The image is cut short',
  imageUnreadable: 'The browser cannot decode the image',
};

const options = { today: localDay(Date.now()), excludedWords: DEFAULT_EXCLUDED_WORDS };

/** Opened for the first image, since JSON needs no browser. */
let scanner: Promise<Scanner> | undefined;

async function scanFile(file: string, boxesFolder?: string): Promise<Findings> {
  const bytes = await readFile(file);
  if (/\.json$/i.test(file))
    return scanText(pageFromJson(JSON.parse(new TextDecoder().decode(bytes))), options);

  await checkImageFile({ size: bytes.length, read: () => Promise.resolve(bytes) });
  const scanned = await (await (scanner ??= openScanner())).scan(bytes, options);
  if (boxesFolder) {
    await mkdir(boxesFolder, { recursive: true });
    await writeFile(join(boxesFolder, `${parse(file).name}.json`), JSON.stringify(pageToJson(scanned.page)));
  }
  return scanned;
}

function summarize({ reading: { fields, parts }, idRegions }: Findings): object {
  const names = Object.keys(fields) as (keyof typeof fields)[];
  return {
    ...Object.fromEntries(names.map((name) => [name, fields[name].value])),
    parts,
    flagged: names.filter((name) => fields[name].doubt),
    idRegions: idRegions.map(({ x, y, width, height }) => ({ x, y, width, height })),
  };
}

function explain(error: unknown): string {
  const [reason = ''] = (error instanceof Error ? error.message : String(error)).split('\n');
  return Object.entries(REFUSALS).find(([code]) => reason.endsWith(code))?.[1] ?? reason;
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { boxes: { type: 'string' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error('No file was given.');
  // npm runs scripts in the project's root, but the paths are the caller's.
  process.chdir(process.env.INIT_CWD ?? '.');

  const twoAtATime = pLimit(2);
  const results = files.map((file) =>
    twoAtATime(scanFile, file, values.boxes).then(
      (findings) => ({ file, ...summarize(findings) }),
      (error: unknown) => ({ file, error: explain(error) }),
    ),
  );
  for (const result of results) console.log(JSON.stringify(await result));
  await (await scanner)?.close();
}

main().catch((error: unknown) => {
  console.error(`${explain(error)}\n${USAGE}`);
  process.exit(2);
});
