import { hospitalReceipt, read, typedPage, unsureOf } from '../../../../test/support/typed-page';

const nameOf = (page) => read(page).fields.institutionName;

it.each([
  ['상 호 | 솔 내 음 치 과', '솔내음치과'],
  ['상호 | 의료법인 물빛의료재단 물빛병원', '물빛병원'],
  ['상호 | (의)물빛병원(솔내음점)', '(의)물빛병원(솔내음점)'],
  ['상호 | 호 내과의원', '호내과의원'],
  ['상호 | 으틈내과의원', '으뜸내과의원'],
  ['상호 | 으음내과의원', '으뜸내과의원'],
  ['상호 | 으등내과의원', '으뜸내과의원'],
  ['상호 | 으내과의원', '으뜸내과의원'],
  ['상호솔내음의원', '솔내음의원'],
  ['호 솔내음의원', '솔내음의원'],
  ['상뷁 솔내음의원', '솔내음의원'],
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
  ['솔내음의뷁', '솔내음의원'],
  ['솔내음이비인후괴비원!호고', '솔내음이비인후과의원'],
  ['솔내음한방병온니 뼈', '솔내음한방병원'],
  ['솔뷁음의원', '솔뷁음의원'],
  ['솔내음뷁', '솔내음뷁'],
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

  it('is kept where the recognizer was sure of it', () => {
    expect(nameOf(unsureOf('식대', table))).toMatchObject({ value: '미쇼내과의원', doubt: null });
  });

  it('is kept but flagged where the recognizer does not say', () => {
    expect(nameOf(table)).toMatchObject({
      value: '미쇼내과의원',
      doubt: 'hardToRead',
      candidates: [{ value: '미소내과의원' }],
    });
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

it('takes an unclear digit before a name for the initial that it resembles', () => {
  const page = unsureOf('8솔내음치과', hospitalReceipt({ issuer: '상호 | 8솔내음치과' }));
  expect(nameOf(page)).toMatchObject({ value: 'B솔내음치과', doubt: 'hardToRead' });
});

it('takes a clear copy of a name that is smudged at its label', () => {
  const table = hospitalReceipt({ issuer: '상호 | 솔대음병원', foot: '솔내음병원' });
  expect(nameOf(unsureOf('솔대음병원', table)).value).toBe('솔내음병원');
});

it('flags a name whose copy in the address differs by one syllable', () => {
  const address = '물빛로 12, 3층 솔내음병원';
  const page = unsureOf(address, hospitalReceipt({ issuer: '상호 | 솔대음병원', foot: address }));
  expect(nameOf(page).doubt).toBe('severalCandidates');
});

describe("a low-confidence name that starts like the owner's", () => {
  const createPage = (name, ownerName) =>
    unsureOf(name, `${hospitalReceipt({ issuer: `상호 | ${name}` })} | 대표자 | ${ownerName}`);

  it('is corrected when one letter differs', () => {
    expect(nameOf(createPage('한도윤내과', '한도운'))).toMatchObject({
      value: '한도운내과',
      doubt: 'hardToRead',
    });
  });

  it('is unchanged when a whole syllable differs', () => {
    expect(nameOf(createPage('한도윤내과', '한도석')).value).toBe('한도윤내과');
  });
});

it('takes the pharmacy from a medicine bag, not the prescribing clinic or the slogan', () => {
  const { fields } = read(`약제비 계산서·영수증 | [병·의원 처방조제약국]
    처방전발행기관 : 솔내음내과의원
    물빛약국`);
  expect([fields.institutionName.value, fields.institutionKind.value]).toEqual(['물빛약국', 'pharmacy']);
});
