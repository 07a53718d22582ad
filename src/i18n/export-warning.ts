import { counted, defineMessages } from './messages';

export const exportWarningText = defineMessages({
  en: {
    exposed: (pages: number) => `An ID number is not masked on ${counted(pages, 'page')}`,
    whyCover: 'Anyone who opens the PDF could read it.',
    covering: 'Covering ID numbers',
    exportAnyway: 'Export anyway',
    unchecked: (pages: number) => `Look over ${counted(pages, 'page')} by eye`,
    alsoUnchecked: 'Also to be looked over by eye',
    whyLook: 'An ID number may have been missed.',
    lookNow: 'Look now',
    unread: 'This page couldn’t be read clearly, so an ID number on it may have been missed.',
    notFound: 'Papers like this one usually show an ID number, but none was read on it.',
    noneInSight: 'No ID number in sight',
  },
  ko: {
    exposed: (pages) => `주민번호를 가리지 않은 서류가 ${pages}장 있어요`,
    whyCover: 'PDF를 여는 사람은 누구나 볼 수 있어요.',
    covering: '주민번호를 가리고 있어요',
    exportAnyway: '그대로 내보내기',
    unchecked: (pages) => `직접 확인할 서류가 ${pages}장 있어요`,
    alsoUnchecked: '이어서 직접 확인할 서류',
    whyLook: '찾지 못한 주민번호가 있을 수 있어요.',
    lookNow: '지금 확인하기',
    unread: '글자가 또렷하게 읽히지 않아서 주민번호를 놓쳤을 수 있어요.',
    notFound: '보통 주민번호가 적혀 있는 서류인데, 번호를 찾지 못했어요.',
    noneInSight: '보이는 주민번호가 없어요',
  },
});
