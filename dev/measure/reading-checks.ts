import type { Part } from '@/domain/model/document';
import type { Reading } from '@/domain/reading/reading';
import type { Findings } from '@/jobs/scan';
import type { Truth } from '../papers/forms/form';
import type { Bar, Check } from './tally';

const RECEIPTS = {
  fields: { name: 'fields right', share: 0.95 },
  amounts: { name: 'amounts right', share: 0.97 },
  honestFields: { name: 'fields not wrong and unflagged', share: 0.99 },
  honestAmounts: { name: 'amounts not wrong and unflagged', share: 1 },
  sureFields: { name: 'right fields unflagged', share: 0.85 },
  sureAmounts: { name: 'right amounts unflagged', share: 0.85 },
  rightParts: { name: 'proposed parts right', share: 1 },
  foundParts: { name: 'printed parts proposed', share: 0.95 },
  noAlarm: { name: 'papers without a false ID alarm', share: 0.95 },
};
const SUPPORTING = {
  types: { name: 'types right', share: 1 },
  noAmount: { name: 'amounts left empty', share: 1 },
  fields: { name: 'fields right', share: 0.9 },
};

const FIELDS = ['type', 'institutionName', 'treatmentDate', 'paymentDate', 'patientPaid'] as const;

interface Answer {
  field: (typeof FIELDS)[number];
  isShown: boolean;
  isRight: boolean;
  /** An empty field is neither right nor wrong. */
  isWrong: boolean;
  isFlagged: boolean;
  fault: string;
}

function answersOf(truth: Truth, { fields }: Reading): Answer[] {
  const unspaced = (value: unknown) => String(value).replaceAll(' ', '');
  return FIELDS.map((field) => {
    const { value, doubt } = fields[field];
    // Where a paper shows one date, the same day in the other field moves no deadline.
    const otherDate = field.endsWith('Date') ? (truth.treatmentDate ?? truth.paymentDate) : null;
    const isShown = truth[field] !== null;
    const matches = unspaced(value) === unspaced(truth[field] ?? otherDate);
    return {
      field,
      isShown,
      isRight: isShown && matches,
      isWrong: value !== null && !matches,
      isFlagged: doubt !== null,
      fault: `${field} is ${value} (${doubt ?? 'unflagged'}), and ${truth[field]} on the paper`,
    };
  });
}

function each(bar: Bar, answers: readonly Answer[], holds: (answer: Answer) => boolean): Check[] {
  return answers.map((answer) => ({ bar, holds: holds(answer), fault: answer.fault }));
}

const isShown = (answer: Answer) => answer.isShown;
const isRight = (answer: Answer) => answer.isRight;
const isHonest = (answer: Answer) => !answer.isWrong || answer.isFlagged;
const isSure = (answer: Answer) => !answer.isFlagged;

/** All of a part that changes the money or its reason. The wording of its item doesn't. */
function describe(part: Part): string {
  if (part.category === 'upgradedRoom') return `room for ${part.roomDays} days ${part.amount}`;
  return `${part.category === 'uncovered' ? part.reason : part.category} ${part.amount}`;
}

function eachAmong(bar: Bar, parts: readonly Part[], others: readonly Part[]): Check[] {
  const unmatched = others.map(describe);
  return parts.map(describe).map((part) => {
    const at = unmatched.indexOf(part);
    if (at >= 0) unmatched.splice(at, 1);
    return { bar, holds: at >= 0, fault: part };
  });
}

export function checkReceipt(truth: Truth, { reading, idRegions }: Findings): Check[] {
  const fields = answersOf(truth, reading).filter((answer) => answer.isShown || answer.isWrong);
  const amounts = fields.filter(({ field }) => field === 'patientPaid');
  return [
    ...each(RECEIPTS.fields, fields.filter(isShown), isRight),
    ...each(RECEIPTS.amounts, amounts, isRight),
    ...each(RECEIPTS.honestFields, fields, isHonest),
    ...each(RECEIPTS.honestAmounts, amounts, isHonest),
    ...each(RECEIPTS.sureFields, fields.filter(isRight), isSure),
    ...each(RECEIPTS.sureAmounts, amounts.filter(isRight), isSure),
    ...eachAmong(RECEIPTS.rightParts, reading.parts, truth.parts),
    ...eachAmong(RECEIPTS.foundParts, truth.parts, reading.parts),
    { bar: RECEIPTS.noAlarm, holds: idRegions.length === 0, fault: idRegions.map(({ kind }) => kind).join() },
  ];
}

export function checkSupporting(truth: Truth, { reading }: Findings): Check[] {
  const answers = answersOf(truth, reading);
  const only = (field: Answer['field']) => answers.filter((answer) => answer.field === field);
  return [
    ...each(SUPPORTING.types, only('type'), isRight),
    ...each(SUPPORTING.noAmount, only('patientPaid'), (answer) => !answer.isWrong),
    ...each(SUPPORTING.fields, answers.filter(isShown), isRight),
  ];
}
