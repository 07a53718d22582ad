// Draws the made-up page that "Check this device" reads. It is bundled as JSON, because an Android release
// build turns a bundled image into a resource, which has no file to read.
import { writeFile } from 'node:fs/promises';

import { scan } from './papers/images';
import { makePaper } from './papers/paper';

async function drawCheckPage(): Promise<void> {
  const paper = makePaper('briefHospital', { typeface: 'sans', idNumber: '900101-1234567' });
  const { jpeg, width, height, idNumbers } = await scan(paper, { longSide: 1100, quality: 60 });
  const { institutionName, treatmentDate, patientPaid } = paper.truth;
  const fields = { institutionName, treatmentDate, patientPaid };
  const page = { fields, idNumber: idNumbers[0], width, height, jpeg: jpeg.toString('base64') };
  await writeFile('assets/check-page.json', `${JSON.stringify(page, null, 2)}\n`);
}

void drawCheckPage();
