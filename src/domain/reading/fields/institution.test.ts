import { hospitalReceipt, read, typedPage } from '../../../../test/support/typed-page';

const nameOf = (page) => read(page).fields.institutionName;

/** The page with the recognizer unsure of the box that holds a text. */
function unsureOf(text, table) {
  const page = typedPage(table);
  page.boxes.find((box) => box.text === text).confidence = 0.4;
  return page;
}

it.each([
  ['상 호 | 솔 내 음 치 과', '솔내음치과'],
  ['상호 | 의료법인 물빛의료재단 물빛병원', '의료법인 물빛의료재단 물빛병원'],
  ['상호 | 솔내음의원(물빛점)', '솔내음의원(물빛점)'],
  ['상호 | 365솔내음의원', '365솔내음의원'],
  ['장호 | [솔내음의원 (인)', '솔내음의원'],
  ['상호 | 솔내음의원 뷁', '솔내음의원'],
  ['뷁 | 솔내음의원', '솔내음의원'],
])('is sure of the name in %s', (issuer, value) => {
  expect(nameOf(hospitalReceipt({ issuer }))).toMatchObject({ value, doubt: null });
});

it.each([
  ['솔내음정헝외과의윈', '솔내음정형외과의원'],
  ['솔내음의뷁', '솔내음의뷁'],
])('flags %s, mended as far as it can be', (asRead, value) => {
  expect(nameOf(hospitalReceipt({ issuer: `상호 | ${asRead}` }))).toMatchObject({
    value,
    doubt: 'hardToRead',
  });
});

it('takes no class of institution for a name', () => {
  expect(nameOf(hospitalReceipt({ issuer: '상호 |', item: '정액수가(요양병원)' }))).toMatchObject({
    value: null,
    doubt: 'notFound',
  });
});

it('joins a name that wraps in its cell', () => {
  const page = typedPage('진료비 영수증\n| 물빛대학교 의과대학\n상호\n| 부속 솔내음병원');
  const [, upper, , lower] = page.boxes;
  upper.corners.forEach((corner) => (corner.y += 29));
  lower.corners.forEach((corner) => (corner.y -= 29));
  expect(nameOf(page).value.replaceAll(' ', '')).toBe('물빛대학교의과대학부속솔내음병원');
});

describe('a name that is one stroke from a common word', () => {
  const table = hospitalReceipt({ issuer: '상호 | 미쇼내과의원' });

  it('is kept where the page was read cleanly', () => {
    expect(nameOf(table)).toMatchObject({ value: '미쇼내과의원', doubt: null });
  });

  it('becomes that word, flagged, where the recognizer was unsure', () => {
    expect(nameOf(unsureOf('미쇼내과의원', table))).toMatchObject({
      value: '미소내과의원',
      doubt: 'hardToRead',
      candidates: [{ value: '미쇼내과의원' }],
    });
  });

  it("is kept where the owner's name bears it out", () => {
    expect(nameOf(unsureOf('미쇼내과의원', `${table} | 대표자 | 한미쇼`))).toMatchObject({
      value: '미쇼내과의원',
      doubt: null,
    });
  });
});

it('takes the pharmacy from a medicine bag, not the prescribing clinic or the slogan', () => {
  const { fields } = read(`약제비 계산서·영수증 | [병·의원 처방조제약국]
    처방전발행기관 : 솔내음내과의원
    물빛약국`);
  expect([fields.institutionName.value, fields.institutionKind.value]).toEqual(['물빛약국', 'pharmacy']);
});
