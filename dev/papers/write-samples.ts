import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { photographSample, SAMPLES, type SampleName } from './samples';

const FOLDER = join(__dirname, '../../samples');

async function writeSamples() {
  await mkdir(FOLDER, { recursive: true });
  for (const name of Object.keys(SAMPLES) as SampleName[]) {
    await writeFile(join(FOLDER, name), (await photographSample(name)).jpeg);
    console.log(`samples/${name}`);
  }
}

void writeSamples();
