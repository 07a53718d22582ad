import { defineMessages } from './messages';

export const maskText = defineMessages({
  en: {
    title: 'Mask ID numbers',
    page: 'The page to paint on',
    howTo: {
      title: 'How to mask',
      message: 'Paint with one finger, zoom with two. Only the painted copy goes into the PDF.',
    },
    noneFound: 'None found. Paint over any that you see.',
    mayBeMore: 'There may be more. Paint over any that you see.',
    brush: 'Brush size',
    clear: 'Clear',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    checkEach: 'Wrongly outlined?',
    isThisOne: (place: number, count: number) => `Is this an ID number? (${place} of ${count})`,
    aboutCode: 'A prescription’s 2D code can hold the ID number too.',
    coverIt: 'Cover it',
    dismiss: 'Not an ID number',
  },
  ko: {
    title: '주민번호 가리기',
    page: '가릴 서류',
    howTo: {
      title: '가리는 방법',
      message: '한 손가락으로 칠하고 두 손가락으로 확대해요. PDF에는 가린 사본만 들어가요.',
    },
    noneFound: '찾은 번호가 없어요. 보이면 칠해 주세요.',
    mayBeMore: '못 찾은 번호가 있을 수 있어요. 보이면 칠해 주세요.',
    brush: '붓 크기',
    clear: '모두 지우기',
    zoomIn: '확대',
    zoomOut: '축소',
    checkEach: '잘못 찾았나요?',
    isThisOne: (place, count) => `주민번호가 맞나요? (${place}/${count})`,
    aboutCode: '처방전의 2차원 바코드에도 주민번호가 들어 있을 수 있어요.',
    coverIt: '가리기',
    dismiss: '주민번호가 아니에요',
  },
});
