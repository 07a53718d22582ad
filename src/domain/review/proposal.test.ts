import { LedgerBuilder } from '../../../dev/seed/ledger-builder';
import { hospitalReceipt, read } from '../../../test/support/typed-page';
import { patientFor } from './patient';
import { propose } from './proposal';

describe('the patient', () => {
  const family = () => new LedgerBuilder().person('first', '김서준').person('second', '둘째 (김하준)');

  test('is the only person, whatever is printed', () => {
    expect(patientFor(new LedgerBuilder().ledger, undefined)).toBe('me');
  });

  test.each([
    ['김서준', 'first'],
    ['김하준', 'second'],
    ['김서*', 'first'],
    ['김*준', null],
    ['박보람', null],
    [undefined, null],
  ])('printed as %s is %s', (printed, id) => {
    expect(patientFor(family().ledger, printed)).toBe(id);
  });

  test('is whoever the name was last saved under', () => {
    const builder = family();
    for (const personId of ['first', 'me']) builder.add({ personId, marks: { patientName: '박보람' } });
    expect([patientFor(builder.ledger, '박보람'), patientFor(builder.ledger, '박*람')]).toEqual(['me', 'me']);
  });

  test('stays open under a hidden name that fits two, though it was saved under one', () => {
    const builder = family();
    builder.add({ personId: 'first', marks: { patientName: '김*준' } });
    expect(patientFor(builder.ledger, '김*준')).toBeNull();
  });
});

describe('the institution’s name', () => {
  const reading = read(hospitalReceipt());
  const { businessNumber } = reading.marks;

  function nameAfter(saved, asRead, { doubt = null, number = businessNumber } = {}) {
    const builder = new LedgerBuilder();
    builder.add({
      institutionName: saved,
      marks: { businessNumber: number, asRead: { institutionName: asRead } },
    });
    const fields = { ...reading.fields, institutionName: { ...reading.fields.institutionName, doubt } };
    return propose(builder.ledger, { ...reading, fields }).typed.institutionName;
  }

  test('follows a correction under the same business number, and no other', () => {
    expect(nameAfter('솔내음 본원', '솔내음내과의원')).toBe('솔내음 본원');
    expect(nameAfter('솔내음 본원', '솔내음내과의원', { number: '123-90-45674' })).toBe('솔내음내과의원');
  });

  test('follows a name that was only accepted just where the reading is doubtful', () => {
    expect(nameAfter('솔내옴내과의원', '솔내옴내과의원')).toBe('솔내음내과의원');
    expect(nameAfter('솔내옴내과의원', '솔내옴내과의원', { doubt: 'hardToRead' })).toBe('솔내옴내과의원');
  });
});
