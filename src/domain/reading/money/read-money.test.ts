import { hospitalReceipt, read, typedPage } from '../../../../test/support/typed-page';

const amountOf = (page) => read(page).fields.patientPaid;
const notPaid = (amount, item) => ({ category: 'uncovered', reason: 'notPaid', amount, item });
const excluded = (amount, item) => ({ category: 'uncovered', reason: 'excludedItem', amount, item });

describe("a hospital receipt's amount", () => {
  it.each([
    ['a spaced-out label', { totalLabel: '환 자 부 담 총 액' }],
    ['a misread label', { totalLabel: '(8) 환자부당 종액' }],
    ['a wrapped label', { totalLabel: '환자부담' }],
    ['no label', { totalLabel: '' }],
    ['no sums', { cost: '', sums: '' }],
    ['nothing left to pay', { alreadyPaid: '39,500', paid: '0' }],
    ['its own cell unread', { total: '' }],
    ['a total that is rounded down', { cost: '85,080', sums: '19,580 | 45,500 | 20,000' }],
    ['a column of subtotals', { sums: '19,500 | 45,500 65,000 | 20,000', paid: '' }],
  ])('is sure with %s', (_, changes) => {
    expect(amountOf(hospitalReceipt(changes))).toMatchObject({ value: 39_500, doubt: null });
  });

  it('is flagged where the sums give another, however often it is repeated', () => {
    expect(amountOf(hospitalReceipt({ total: '38,500', paid: '38,500' })).doubt).toBe('sumsDisagree');
  });

  it('is flagged where the total and one addend have the same misread digit', () => {
    const page = hospitalReceipt({ total: '39,509', sums: '19,509 | 45,500 | 20,000' });
    expect(amountOf(page).doubt).toBe('sumsDisagree');
  });

  it('follows the sums and the money paid against a misread cell, and offers that too', () => {
    const { value, candidates } = amountOf(hospitalReceipt({ total: '89,500' }));
    expect([value, candidates[0].value]).toEqual([39_500, 89_500]);
  });

  it('is flagged where its copies differ and no sums decide between them', () => {
    const page = hospitalReceipt({ cost: '', sums: '', total: '89,500' }).replace('39,500', '89,500');
    expect(amountOf(page).doubt).toBe('hardToRead');
  });

  it('is worked back from the money paid where its own cell is misread', () => {
    const page = hospitalReceipt({ total: '극,500', alreadyPaid: '10,000', paid: '29,500' });
    expect(amountOf(page)).toMatchObject({ value: 39_500, doubt: 'noLabel' });
  });

  it('is flagged where only its label vouches for it', () => {
    expect(amountOf('진료비 영수증\n환자부담 총액 | 12,300')).toMatchObject({
      value: 12_300,
      doubt: 'unconfirmed',
    });
  });

  it("is never the insurer's total, which is two syllables away", () => {
    const page =
      '진료비 영수증\n진료비 총액 | 41,000\n공단부담 총액 | 28,700\n뷁뷁부담 총액 | 12,300\n이미 납부한 금액 | 0';
    expect(amountOf(page).value).toBe(12_300);
  });

  it('falls back on the largest amount, flagged', () => {
    expect(amountOf('진료비 영수증\n00481516 | 7654321\n41,000\n2,900')).toMatchObject({
      value: 41_000,
      doubt: 'largestAmount',
    });
  });

  it("is the money taken on a clinic's short receipt", () => {
    const page = `간이 외래 진료비 계산서·영수증
      본인부담금 ① | 4,200
      보험자부담금 ② | 9,660
      비급여 및 전액본인부담금 ③ | 30,000
      수납금액 (①+③) | 34,200`;
    expect(amountOf(page)).toMatchObject({ value: 34_200, doubt: null });
  });
});

describe("a pharmacy receipt's amount", () => {
  const bag = (cost, copayment, insurer, uninsured, taken) => `약제비 계산서·영수증
    약제비총액(①+②+③) | ${cost} | 1정씩 3회 3일분
    본인부담금① | ${copayment} | 졸음이 올 수 있습니다
    보험자부담금② | ${insurer}
    비급여③ | ${uninsured}
    카드 | ${taken}
    총수납금액 현금영수증 | 0
    현금 | 0
    합계 | ${taken}
    약품명 | 투약량 횟수 일수
    가나정 | 130
    다라정 | 130
    마바정 | 130`;

  it.each([
    ['the co-payment', ['17,450', '5,200', '12,250', '0', '5,200'], 5_200],
    ['more than the co-payment', ['19,550', '5,200', '12,250', '2,100', '7,300'], 7_300],
    ['the whole cost', ['64,000', '0', '0', '64,000', '64,000'], 64_000],
    ['right despite a misread share', ['19,550', '5,200', '12,850', '2,100', '7,300'], 7_300],
  ])('can be %s, wherever the overprint has drifted', (_, cells, value) => {
    for (const drift of [-30, -18, 0, 18, 30]) {
      const page = typedPage(bag(...cells));
      const printed = page.boxes.filter((box) => /^[\d,]+$/.test(box.text));
      for (const corner of printed.flatMap((box) => box.corners)) corner.y += drift;
      expect(amountOf(page)).toMatchObject({ value, doubt: null });
    }
  });

  it.each([
    [
      'in one row under their labels',
      `약제비총액 | 본인부담금 | 보험자부담금 | 비급여 | 총수납금액
      19,550 | 5,200 | 12,250 | 2,100 | 7,300`,
    ],
    [
      "with the insurer's share first and two kinds of uninsured cost",
      `약제비총액 | 19,550\n공단부담금 | 12,250\n본인부담금 | 5,200\n전액본인부담 | 600\n비급여 | 1,500
      받을금액 | 7,300`,
    ],
    [
      'on the long form',
      `항목 | 본인부담금 | 공단부담금 | 비급여 | 금액산정내용
      약품비 | 3,000 | 7,100 | 2,100 | 약제비 총액 | 19,550
      조제료 | 2,200 | 5,150 | | 환자부담 총액 | 7,300
      복약지도료 | | | | 이미 납부한 금액 | 7,300
      합계 | 5,200 | 12,250 | 2,100 | 납부할 금액 | 0`,
    ],
  ])('is sure where the sums stand %s', (_, table) => {
    expect(amountOf(`약제비 계산서·영수증\n${table}`)).toMatchObject({ value: 7_300, doubt: null });
  });

  it('is worked out from the shares where it is unread', () => {
    expect(amountOf(bag('19,550', '5,200', '12,250', '2,100', ''))).toMatchObject({
      value: 7_300,
      doubt: 'noLabel',
    });
  });

  it('is flagged where it is not what the shares come to', () => {
    expect(amountOf(bag('17,450', '5,200', '12,250', '0', '6,200')).doubt).toBe('sumsDisagree');
  });
});

it('only offers the amount of a paper that repeats a receipt', () => {
  const slip = '신용카드 매출전표\n가맹점명 | 솔내음내과의원\n일시불\n승인번호 | 30018842\n합계 | 39,500원';
  const { value, doubt, candidates } = amountOf(slip);
  expect([value, doubt, candidates[0].value]).toEqual([null, null, 39_500]);
});

it("offers none of a prescription's codes as an amount", () => {
  expect(amountOf('처방전\n요양기관기호 | 11223344').candidates).toEqual([]);
});

describe('parts', () => {
  const odd = { extra: '20,040', sums: '19,500 | 45,500 | 20,040', cost: '85,040', total: '39,540' };

  it.each([
    ['a certificate fee', { item: '진단서 및 증명료' }, [excluded(20_000, '제증명')]],
    ['a misread excluded item', { item: '예방접중료' }, [excluded(20_000, '예방접종')]],
    ['herbal medicine', { item: '한약(첩약)' }, [{ category: 'herbal', amount: 20_000 }]],
    [
      'a room, for the days of the stay',
      { item: '병실차액', period: '2025.03.10~2025.03.14' },
      [{ category: 'upgradedRoom', amount: 20_000, roomDays: 5 }],
    ],
    [
      'a room, for the days as printed',
      { item: '2·3인실', period: '25.03.10~25.03.14(4일)' },
      [{ category: 'upgradedRoom', amount: 20_000, roomDays: 4 }],
    ],
    ['a discount', { deduction: '할인액 | -3,000', paid: '36,500' }, [notPaid(3_000, '할인액')]],
    [
      'a discount under an unknown word',
      { deduction: '교직원 우대 | 3,000', paid: '36,500' },
      [notPaid(3_000, '')],
    ],
    [
      'a discount with a misread digit',
      { deduction: '할인액 | 8,000', paid: '36,500' },
      [notPaid(3_000, '할인액')],
    ],
    ['an item under another of its names', { item: '독감 백신' }, [excluded(20_000, '예방접종')]],
    ['rounding of what was already paid', { ...odd, alreadyPaid: '39,500', paid: '0' }, [notPaid(40, '')]],
    [
      'an item whose column has a misread sum',
      { item: '제증명료', sums: '19,500 | 45,500 | 90,000' },
      [excluded(20_000, '제증명')],
    ],
    [
      'an item though another in its column is unread',
      { item: '제증명료', extra: '3,000' },
      [excluded(3_000, '제증명')],
    ],
    ['rounding', odd, [notPaid(40, '')]],
    [
      'a discount and rounding',
      { ...odd, deduction: '감면액 | 3,000', paid: '36,500' },
      [notPaid(3_000, '감면액'), notPaid(40, '')],
    ],
  ])('proposes %s', (_, changes, parts) => {
    expect(read(hospitalReceipt(changes)).parts).toEqual(parts);
  });

  it.each([
    ['rows that are printed empty or with 0', {}],
    ['an item whose price may lack a trailing zero', { item: '제증명료', extra: '2000' }],
    ['a ward of four beds', { item: '4인실 이상' }],
    ['an item whose digits the sums do not bear out', { item: '제증명료', extra: '28,000' }],
    [
      'a discount that the total is already net of',
      { deduction: '감면액 | 3,000', total: '36,500', paid: '36,500' },
    ],
    ['money that is still owed', { deduction: '미수액 | 9,500', paid: '30,000' }],
    ['a misread last digit that looks like rounding', { total: '39,560' }],
    ['the small print', { foot: '제증명료는 1통에 3,000원을 받습니다.' }],
  ])('proposes none for %s', (_, changes) => {
    expect(read(hospitalReceipt(changes)).parts).toEqual([]);
  });

  it.each([
    ['less was paid and no reason was read', { deduction: '', paid: '36,500' }],
    ["an item's amount was not read", { item: '제증명료', extra: '' }],
    ["an item's amount does not fit the sums", { item: '제증명료', extra: '28,000' }],
  ])('flags the amount instead where %s', (_, changes) => {
    expect(amountOf(hospitalReceipt(changes))).toMatchObject({ value: 39_500, doubt: 'sumsDisagree' });
  });

  it('knows a discount by its size where it stands under the money paid', () => {
    const page = hospitalReceipt({ paid: '36,500' }).replace(
      '\n    합계',
      '\n| | | | 직원 우대 | 3,000\n합계',
    );
    expect(read(page).parts).toEqual([notPaid(3_000, '')]);
  });

  it('knows a room by its place where its heading is unread', () => {
    const page = hospitalReceipt({ item: '뷁' }).replace('1인실', '식대');
    expect(read(page).parts).toEqual([{ category: 'upgradedRoom', amount: 20_000, roomDays: 1 }]);
  });

  it("finds an item on a clinic's short receipt", () => {
    const page = '진료비 영수증\n본인부담금 | 4,200\n진단서 | 20,000\n수납금액 | 24,200';
    expect(read(page).parts).toEqual([excluded(20_000, '진단서')]);
  });

  it("takes the user's own words, and only the patient's share of their rows", () => {
    expect(read(hospitalReceipt({ item: '도수 치료' }), ['도수치료', '검사']).parts).toEqual([
      excluded(15_000, '검사'),
      excluded(20_000, '도수치료'),
    ]);
  });

  it("takes a user's word in Latin letters", () => {
    expect(read(hospitalReceipt({ item: 'M R I 진단료' }), ['mri', 'CT 진단료']).parts).toEqual([
      excluded(20_000, 'mri'),
    ]);
  });

  it("leaves a shared room's insured cost alone", () => {
    expect(read(hospitalReceipt().replace('검사료', '2·3인실')).parts).toEqual([]);
  });
});
