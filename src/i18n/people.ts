import { defineMessages } from './messages';

export const peopleText = defineMessages({
  en: {
    title: 'People',
    about: 'Add everyone whose costs you claim. Use the name on their receipts, and it is picked for you.',
    add: 'Add a person',
    edit: 'Edit person',
    name: 'Name',
    nameExample: 'Kim Haneul, Child 1',
    nameTaken: 'Someone already has this name.',
    share: 'Reimbursed share (%)',
    shareHint: 'Lower it only if your plan pays less for this person.',
    reimbursed: (percent: number) => `${percent}% reimbursed`,
    moveFirst: 'Move their cases and documents to someone else, and they will be deleted.',
    moveTo: (name: string) => `Move to ${name}`,
    deleted: (name: string) => `Deleted ${name}`,
  },
  ko: {
    title: '가족',
    about: '의료비를 청구할 가족을 추가해 주세요. 영수증에 적힌 이름으로 넣으면 환자를 알아서 골라 드려요.',
    add: '가족 추가',
    edit: '가족 수정',
    name: '이름',
    nameExample: '김하늘, 첫째',
    nameTaken: '같은 이름이 이미 있어요.',
    share: '지원 비율 (%)',
    shareHint: '이 사람만 지원 비율이 낮을 때 바꿔 주세요.',
    reimbursed: (percent) => `${percent}% 지원`,
    moveFirst: '청구 건과 서류를 다른 사람에게 옮기면 삭제할 수 있어요.',
    moveTo: (name) => `${name}에게 옮기기`,
    deleted: (name) => `삭제했어요: ${name}`,
  },
});
