import type { Doubt } from '@/domain/reading/reading';

import { defineMessages } from './messages';

export const doubts = defineMessages<Record<Doubt, string>>({
  en: {
    notFound: 'Not found on the paper.',
    noLabel: 'A guess: it has no label on the paper.',
    largestAmount: 'Only the largest amount on the paper. It may be the total cost.',
    sumsDisagree: 'It doesn’t agree with the paper’s other sums.',
    unconfirmed: 'Nothing else on the paper confirms it.',
    severalCandidates: 'More than one value could be right.',
    hardToRead: 'The print is hard to read here.',
  },
  ko: {
    notFound: '서류에서 찾지 못했어요.',
    noLabel: '항목 이름이 없어서 짐작한 값이에요.',
    largestAmount: '서류에서 가장 큰 금액이에요. 진료비 총액일 수 있어요.',
    sumsDisagree: '서류의 다른 금액과 계산이 맞지 않아요.',
    unconfirmed: '맞는 값인지 서류에서 확인하지 못했어요.',
    severalCandidates: '맞을 수 있는 값이 여러 개예요.',
    hardToRead: '글자가 잘 보이지 않아요.',
  },
});

export const documentFieldsText = defineMessages({
  en: {
    label: {
      patientPaid: 'Patient-paid amount',
      institutionName: 'Institution name',
      treatmentDate: 'Treatment date',
      paymentDate: 'Payment date',
      personId: 'Patient',
      type: 'Document type',
      institutionKind: 'Institution kind',
      category: 'Category',
      roomDays: 'Days in the room',
    },
    problems: {
      personRequired: 'Choose the patient.',
      dateRequired: 'Pick the treatment date or the payment date.',
      partsExceedAmount: 'The parts below add up to more than this. Change it, or undo a part.',
    },
    patientUnread: 'The patient’s name wasn’t read. Whose paper is this?',
    patientUnknown: (name: string) => `The paper says ${name}. Who is that?`,
    paidBeforeTreatment: 'This is before the treatment date.',
    repeats: (paper: string) => `${paper} in this case has the same amount. Both will count.`,
    noAmountNeeded: 'Leave it empty if a receipt already has this money.',
    categoryOfRest: 'For what is left once the parts are split off.',
    use: (value: string) => `Use ${value}`,
    tapToFill: 'Type it, or tap it on the photo',
    useBoxAs: (text: string) => `Use “${text}” as`,
  },
  ko: {
    label: {
      patientPaid: '환자부담액',
      institutionName: '기관명',
      treatmentDate: '진료일',
      paymentDate: '결제일',
      personId: '환자',
      type: '서류 종류',
      institutionKind: '기관 종류',
      category: '비용 구분',
      roomDays: '병실 이용 일수',
    },
    problems: {
      personRequired: '환자를 골라 주세요.',
      dateRequired: '진료일이나 결제일을 골라 주세요.',
      partsExceedAmount: '아래에 나눈 금액의 합이 더 커요. 금액을 고치거나 나눈 금액을 되돌려 주세요.',
    },
    patientUnread: '환자 이름을 읽지 못했어요. 누구의 서류인가요?',
    patientUnknown: (name) => `서류에 적힌 ${name} 님은 누구인가요?`,
    paidBeforeTreatment: '진료일보다 앞선 날짜예요.',
    repeats: (paper) => `같은 건의 ${paper}에도 같은 금액이 있어요. 둘 다 합산돼요.`,
    noAmountNeeded: '영수증에 이미 있는 금액이면 비워 두세요.',
    categoryOfRest: '나눈 금액을 뺀 나머지에 적용돼요.',
    use: (value) => `${value} 입력`,
    tapToFill: '입력하거나 사진에서 눌러 주세요',
    useBoxAs: (text) => `‘${text}’ 어디에 입력할까요?`,
  },
});
