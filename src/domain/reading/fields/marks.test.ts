import { hospitalReceipt, read } from '../../../../test/support/typed-page';

it('reads the marks of an outpatient receipt, and none of a stay', () => {
  expect(read(hospitalReceipt()).marks).toStrictEqual({
    businessNumber: '123-45-67891',
    receiptNumber: '202503-000271',
    patientName: '김하늘',
  });
});

it.each([
  ['1234567891', '123-45-67891'],
  ['123-45-67391', undefined],
])('takes the business number %s only by its check digit', (printed, mark) => {
  expect(read(`사업자등록번호 | ${printed}`).marks.businessNumber).toBe(mark);
});

it.each([
  ['환자성명 : 김*늘', '김*늘'],
  ['환자정보 : 김하늘(만 34세/여)', '김하늘'],
  ['환자성명 | 김 하 늘 님', '김하늘'],
  ['환자 성명 | 진료기간\n질병군(DRG)번호 | 병실', undefined],
  ['환자성명 | | 흰색 정제', undefined],
  ['사업자등록번호 | 123-45-67891\n성명 | 박바다', undefined],
])("reads the patient's name in %s", (page, name) => {
  expect(read(page).marks.patientName).toBe(name);
});

it.each([
  ['[ ]외래 [V]입원 ([ ]퇴원 [√]중간)', 'interim'],
  ['□외래 ■입원 (■퇴원 □중간)', 'final'],
  ['입원(중간)', 'interim'],
  ['[V]외래 [ ]입원 ([ ]퇴원 [1]중간)', undefined],
  ['뷁 그중간)', undefined],
  ['외래 입원 (퇴원 중간)', undefined],
])('reads the kind of bill from %s', (ticks, bill) => {
  expect(read(hospitalReceipt({ title: `${ticks} 진료비 계산서·영수증` })).marks.bill).toBe(bill);
});

it.each([
  ['2 / 3 페이지', 2],
  ['Page 1 of 2', 1],
  ['페이지: 3/2', undefined],
  ['2025/03/10 페이지', undefined],
])("reads the page's number in %s", (text, number) => {
  expect(read(text).marks.pageNumber).toBe(number);
});

it('leaves out a receipt number that a speck has cut short', () => {
  expect(read(hospitalReceipt().replace('-000271', '-00(0271')).marks.receiptNumber).toBeUndefined();
});

it.each([
  ['10,000', 10_000],
  ['70,000', undefined],
])('takes %s as already paid only where the money due bears it out', (alreadyPaid, mark) => {
  expect(read(hospitalReceipt({ alreadyPaid, paid: '29,500' })).marks.alreadyPaid).toBe(mark);
});
