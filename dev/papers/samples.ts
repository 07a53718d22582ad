import { photograph, type PaperImage } from './images';
import { makePaper, type PaperOptions } from './paper';

const VISIT = { patientName: '김하늘', treatmentDate: '2025-03-10', typeface: 'sans' } satisfies PaperOptions;
const CLINIC = {
  ...VISIT,
  institutionName: '새봄내과의원',
  businessNumber: '123-90-45674',
  patientPaid: 45_300,
};

/** The papers in samples/, by file name: one visit to a clinic and a pharmacy, and a later one to a dentist. */
export const SAMPLES = {
  'hospital-receipt.jpg': makePaper('hospital2024', { ...CLINIC, seed: 2 }),
  'pharmacy-receipt.jpg': makePaper('medicineBag', {
    ...VISIT,
    seed: 5,
    institutionName: '한빛약국',
    patientPaid: 12_300,
  }),
  'prescription.jpg': makePaper('prescription', { ...CLINIC, idNumber: '900101-1234567' }),
  'itemized-statement.jpg': makePaper('itemized', CLINIC),
  'dental-receipt.jpg': makePaper('dental', {
    ...VISIT,
    seed: 6,
    institutionName: '미리내치과의원',
    treatmentDate: '2025-04-02',
    patientPaid: 86_000,
    certificateFee: 10_000,
  }),
};

export type SampleName = keyof typeof SAMPLES;

/** The image of a sample file, with the places of its ID number and code. */
export function photographSample(name: SampleName): Promise<PaperImage> {
  return photograph(SAMPLES[name], { longSide: 2200, quality: 55, roughness: 0.3 });
}
