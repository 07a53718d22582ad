import { hospitalReceipt, read } from '../../../../test/support/typed-page';

it.each([
  ['a title in three far-apart boxes', '처 | 방 | 전', 'prescription'],
  [
    'a prescription without its title',
    '요양기관기호 | 면허번호\n사용기간 내에 약국에 제출하여야 합니다',
    'prescription',
  ],
  ['a medicine bag that names its prescription', '처방전교부번호 | 복약안내\n약제비총액 | 17,450', 'receipt'],
  [
    'a receipt with a card slip on it',
    hospitalReceipt({ foot: '신용카드 매출전표\n카드번호 | 승인번호 | 할부' }),
    'receipt',
  ],
  [
    'a statement that names the receipt',
    '진료비 세부산정내역\n진료비 계산서·영수증 세부산정내역을 발급합니다.',
    'itemized',
  ],
  [
    "a pharmacy's strip that is a card slip too",
    '신용승인\n카드번호 | 승인번호 | 일시불 | 매입사\n약제비총액 | 17,450\n보험자부담금 | 12,250',
    'receipt',
  ],
  ["a statement's later page", '항목 | 일자 | 코드 | 명칭 | 금액 | 횟수 | 일수', 'itemized'],
  [
    'a payment certificate',
    '진료비(약제비) 납입 확인서\n진료비 총액 | 환자부담 총액\n41,000 | 12,300',
    'other',
  ],
  ["a doctor's certificate", '진 단 서\n병명 | 임상적 추정\n면허번호', 'other'],
])('knows %s', (_, page, value) => {
  expect(read(page).fields.type).toMatchObject({ value, doubt: null });
});

it('leaves the type to the user where nothing tells it', () => {
  expect(read('오늘의 장보기\n두부 | 2,900').fields.type).toMatchObject({ value: null, doubt: 'notFound' });
});
