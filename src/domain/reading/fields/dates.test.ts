import { hospitalReceipt, read, typedPage, unsureOf } from '../../../../test/support/typed-page';

const fieldsOf = (changes) => read(hospitalReceipt(changes)).fields;

describe('the treatment date', () => {
  it.each(['2025-03-10 ~ 2025-03-14', '2025.03.10 부터 2025.03.14 까지', '20250310-20250314'])(
    'is the first day of %s',
    (period) => {
      const { fields, marks } = read(hospitalReceipt({ period, foot: '수납일 2025-03-14\n2025년 3월 14일' }));
      expect(fields.treatmentDate).toMatchObject({ value: '2025-03-10', doubt: null });
      expect(marks.lastDay).toBe('2025-03-14');
    },
  );

  it('is the first day of a period that wraps in its cell', () => {
    const page = typedPage('진료비 영수증\n진료기간 | 2025.03.10 부터\n| 2025.03.14 까지\n\n2025년 3월 14일');
    page.boxes[3].corners.forEach((corner) => (corner.y -= 18));
    const { fields, marks } = read(page);
    expect([fields.treatmentDate.value, marks.lastDay]).toEqual(['2025-03-10', '2025-03-14']);
  });

  it('is not a chart number that looks like a date', () => {
    const page = hospitalReceipt({ periodLabel: '' }).replace('00481516', '20190412');
    expect(read(page).fields.treatmentDate).toMatchObject({ value: '2025-03-10', doubt: null });
  });

  it("is known by its place where its label is unread, and is not the form's revision", () => {
    const title = '[별지 제6호서식] <개정 2024. 7. 18.>\n진료비 계산서·영수증';
    expect(fieldsOf({ title, periodLabel: '' }).treatmentDate).toMatchObject({
      value: '2025-03-10',
      doubt: null,
    });
  });

  it.each([
    ['is later than the day of printing', { period: '2025-03-24' }, 'unconfirmed'],
    ['is one digit off the day of printing', { period: '2023-03-10' }, 'unconfirmed'],
    ['may be the end of a period', { period: '2O?5.뷁 ~ 2025-03-14', foot: '2025년 3월 14일' }, 'hardToRead'],
    ['is only guessed from the foot', { period: '' }, 'noLabel'],
    ['would be in the future', { period: '2028-03-10', foot: '' }, 'notFound'],
  ])('is flagged where it %s', (_, changes, doubt) => {
    expect(fieldsOf(changes).treatmentDate.doubt).toBe(doubt);
  });
});

describe('the payment date', () => {
  it.each([
    ['its label', '수납일시: 2025/03/12 14:05\n2025년 04월 21일', '2025-03-12', null],
    ['a foot with the day of treatment', '2025 년 | 03 월 | 10 일', '2025-03-10', null],
    ['a foot that is only partly read', '2025 년 | 월 | 10 일', '2025-03-10', 'hardToRead'],
    ['a foot that is misread as an earlier day', '2023년 03월 10일', '2025-03-10', 'hardToRead'],
    ['a label, though it is before the treatment', '수납일 2025-02-21', '2025-02-21', 'unconfirmed'],
  ])('comes from %s', (_, foot, value, doubt) => {
    expect(fieldsOf({ foot }).paymentDate).toMatchObject({ value, doubt });
  });

  it('is not moved later by a digit that the recognizer was unsure of', () => {
    const foot = '수납일 2025-03-18';
    expect(read(unsureOf(foot, hospitalReceipt({ foot }))).fields.paymentDate).toMatchObject({
      value: '2025-03-10',
      doubt: 'hardToRead',
      candidates: [{ value: '2025-03-18' }],
    });
  });

  it.each(['2025년 09월 22일', '발행일시 : 2025-09-22 10:31:07'])(
    'only suggests the later day of printing in %s',
    (foot) => {
      const { value, candidates } = fieldsOf({ foot }).paymentDate;
      expect([value, candidates[0].value]).toEqual([null, '2025-09-22']);
    },
  );
});

it("tells a pharmacy's two dates from the last and the next visit", () => {
  const { fields } = read(`약제비 계산서·영수증 | 다음내방일 2025-04-09
    최근내방일 | 2025-02-11
    조제일자 | 2025-03-10 | 복약만료일 2025-03-15
    발행일 | 2025-03-12`);
  expect([fields.treatmentDate, fields.paymentDate]).toMatchObject([
    { value: '2025-03-10', doubt: null },
    { value: '2025-03-12', doubt: null },
  ]);
});
