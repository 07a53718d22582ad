import { addDays } from '@/domain/dates';
import { idNumber, someDay, type Stay } from './facts';
import { makePaper, type Paper, type PaperKind, type PaperOptions } from './paper';
import { Random } from './random';

type Recipe = (random: Random) => [PaperKind, PaperOptions?];

const anyForm = (random: Random) => random.pick(['hospital', 'hospital2024', 'hospitalLandscape']);
const fee = (random: Random) => random.pick([1_000, 3_000, 10_000, 20_000]);
const stayOf = (bill: Stay['bill'], random: Random): Stay => ({ bill, days: random.whole(2, 14) });

function later(date: 'paymentDate' | 'printedOn', random: Random): PaperOptions {
  const treatmentDate = someDay(random);
  return { treatmentDate, [date]: addDays(treatmentDate, random.whole(1, 20)) };
}

/** Mostly the receipts that real collections are thin in. */
const RECEIPTS: Recipe[] = [
  () => ['hospital2024'],
  (random) => ['medicineBag', random.chance() ? later('paymentDate', random) : {}],
  (random) => {
    const stay = stayOf('final', random);
    return [anyForm(random), { stay, upgradedRoom: stay.days * random.whole(80_000, 300_000, 10_000) }];
  },
  (random) => [anyForm(random), { discount: random.whole(500, 30_000, 100) }],
  (random) => [anyForm(random), later('paymentDate', random)],
  (random) => ['pharmacyStrip', random.chance() ? later('paymentDate', random) : {}],
  (random) => [anyForm(random), { stay: stayOf('interim', random) }],
  (random) => {
    const stay = { ...stayOf('final', random), alreadyPaid: random.whole(200_000, 900_000, 10) };
    return [anyForm(random), { stay, certificateFee: fee(random) }];
  },
  (random) => ['herbal', { herbal: random.whole(80_000, 400_000, 10_000) }],
  (random) => ['dental', later('printedOn', random)],
  (random) => [
    anyForm(random),
    { certificateFee: fee(random), vaccination: random.pick([0, 35_000, 150_000]) },
  ],
];

const SUPPORTING: Recipe[] = [
  () => ['prescription'],
  (random) => ['itemized', later('printedOn', random)],
  () => ['paymentCertificate'],
  () => ['cardSlip'],
];

/** Replacements for the date of birth, the digit after the dash, and the rest. */
const IN_FULL = ['$1-$2$3', '$1-$2$3', '$1-$2$3', '$1 - $2$3', '$1$2$3', '$1–$2$3'];
const IN_PART = ['$1-$2******', '$1-$2******', '$1-*******', '$1-$2●●●●●●', '$1-$2'];

function numbered(kinds: readonly PaperKind[], spellings: readonly string[], drift = 0): Recipe {
  return (random) => [
    random.pick(kinds),
    {
      idNumber: idNumber(random).replace(/(.{6})-(.)(.{6})/, random.pick(spellings)),
      idNumberDrift: random.between(drift / 2, drift),
    },
  ];
}

const WITH_ID_NUMBER: Recipe[] = [
  numbered(['prescription'], IN_FULL),
  numbered(['pharmacyStrip'], [...IN_PART, '$1-$2$3']),
  numbered(['paymentCertificate'], [...IN_FULL, ...IN_PART]),
  numbered(['medicineBag'], ['$1-$2', '$1-$2', '$1-$2******', '$1-$2$3']),
  numbered(['prescription'], [...IN_FULL, ...IN_PART]),
  // Here it stands in the cell of the chart number, with no label to give it away.
  numbered(['hospital', 'hospitalLandscape', 'itemized', 'itemized'], IN_FULL),
  // Here it has drifted on to the cell's rule.
  numbered(['prescription'], IN_FULL, 3.5),
  (random) => [
    random.pick(['paymentCertificate', 'prescription']),
    { idNumber: [...idNumber(random)].join(' ') },
  ],
];

const ASSORTMENTS = { receipts: RECEIPTS, supporting: SUPPORTING, idNumbers: WITH_ID_NUMBER };
export type Assortment = keyof typeof ASSORTMENTS;

/** Consecutive seeds go through every kind of the assortment in turn. */
export function assortedPaper(assortment: Assortment, seed: number): Paper {
  const recipes = ASSORTMENTS[assortment];
  const recipe = recipes[seed % recipes.length];
  if (!recipe) throw new RangeError(`A seed is a whole number from 0, not ${seed}.`);
  const [kind, options] = recipe(new Random(seed, assortment));
  return makePaper(kind, { seed, ...options });
}
