import { counted, defineMessages } from './messages';

export const estimateText = defineMessages({
  en: {
    expected: 'Expected reimbursement',
    showWorking: 'See the working',
    working: (year: number) => `How ${year} adds up`,
    submitted: 'Already submitted',
    expired: (amount: string) => `${amount} of this is past its deadline`,
    remaining: 'Remaining annual limit',
    limitUsed: 'Annual limit used',
    setRules: 'Set your rules',
    changeRules: 'Change rules',
    unsetRules: (rules: string[]) => ({
      title: `Not set yet: ${rules.join(', ').toLowerCase()}`,
      message: 'Enter your plan’s rules, so that the estimate and the deadlines are right.',
    }),
    why: {
      paid: (documents: number) => `The sum of ${counted(documents, 'document')} with an amount`,
      deductible: (amount: string) => `Up to ${amount} a case`,
      supplement: 'A supplement bears only what its first case left of it',
      ownShare: (name: string, percent: number) => `The plan pays ${percent}% for ${name}`,
      overLimit: (amount: string) => `The plan pays up to ${amount} a year`,
      frozen: 'Submitted cases keep the amounts that they were submitted with.',
    },
  },
  ko: {
    expected: '예상 환급액',
    showWorking: '계산 보기',
    working: (year) => `${year}년 계산 내역`,
    submitted: '이미 제출한 금액',
    expired: (amount) => `이 중 ${amount}은 청구 기한이 지났어요`,
    remaining: '남은 연간 한도',
    limitUsed: '연간 한도 사용률',
    setRules: '지원 기준 입력하기',
    changeRules: '지원 기준 바꾸기',
    unsetRules: (rules) => ({
      title: `아직 입력하지 않았어요: ${rules.join(', ')}`,
      message: '회사의 지원 기준을 입력하면 환급액과 마감일을 정확히 알려 드려요.',
    }),
    why: {
      paid: (documents) => `금액이 있는 서류 ${documents}장의 합계`,
      deductible: (amount) => `한 건에 ${amount}까지`,
      supplement: '추가 청구는 처음 건에서 못 뺀 만큼만 빼요',
      ownShare: (name, percent) => `${name}: ${percent}% 지원`,
      overLimit: (amount) => `한 해에 ${amount}까지 지원`,
      frozen: '제출한 건은 제출할 때의 금액 그대로 계산해요.',
    },
  },
});
