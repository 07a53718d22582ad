import { counted, defineMessages } from './messages';

export const pickerFailures = defineMessages({
  en: {
    cameraDenied: {
      title: 'The camera isn’t allowed',
      message:
        'Allow it in settings to photograph papers. They stay inside this app. You can also import photos.',
    },
    cameraUnavailable: {
      title: 'The camera can’t be started',
      message: 'There may be none, or another app may be using it. You can import photos instead.',
    },
    libraryDenied: {
      title: 'The photo library isn’t allowed',
      message: 'Allow it in settings, or import from Files.',
    },
    pickFailed: { title: 'Nothing could be imported', message: 'Try again, with fewer files at a time.' },
  },
  ko: {
    cameraDenied: {
      title: '카메라 권한이 필요해요',
      message: '설정에서 카메라를 허용해 주세요. 찍은 사진은 이 앱에만 저장돼요. 사진을 가져올 수도 있어요.',
    },
    cameraUnavailable: {
      title: '카메라를 켤 수 없어요',
      message: '카메라가 없거나 다른 앱에서 쓰고 있어요. 대신 사진을 가져올 수 있어요.',
    },
    libraryDenied: {
      title: '사진 접근 권한이 필요해요',
      message: '설정에서 사진 접근을 허용하거나 파일에서 가져와 주세요.',
    },
    pickFailed: { title: '가져오지 못했어요', message: '한 번에 고르는 수를 줄여서 다시 시도해 주세요.' },
  },
});

interface Limits {
  megabytes: number;
  megapixels: number;
  pdfPages: number;
}

export const importFailures = defineMessages({
  en: {
    tooManyFiles: (count: number, most: number) => ({
      title: 'Too many files',
      message: `You chose ${count}. Import up to ${most} at a time.`,
    }),
    refused: (count: number) => `${counted(count, 'file')} couldn’t be added`,
    reasons: ({ megabytes, megapixels, pdfPages }: Limits) => ({
      fileEmpty: 'The file is empty.',
      fileTooLarge: `The file is over ${megabytes} MB.`,
      tooManyPixels: `The image is over ${megapixels} megapixels.`,
      notAnImage: 'It is not a photo or a PDF.',
      imageCut: 'Part of the image is missing. Save or download it again.',
      imageUnreadable: 'The image is damaged, or in a format that can’t be opened.',
      pdfLocked: 'The PDF is locked with a password. Import an unlocked copy or a screenshot.',
      pdfDamaged: 'The PDF is damaged. Download it again.',
      pdfTooLong: `The PDF has over ${pdfPages} pages. Split it first.`,
      storageFull: 'There is no room for it. Free up some space, then try again.',
      unexpected: 'It could not be stored. Try again.',
    }),
  },
  ko: {
    tooManyFiles: (count, most) => ({
      title: '파일이 너무 많아요',
      message: `${count}개를 골랐어요. 한 번에 ${most}개까지 가져올 수 있어요.`,
    }),
    refused: (count) => `파일 ${count}개를 가져오지 못했어요`,
    reasons: ({ megabytes, megapixels, pdfPages }) => ({
      fileEmpty: '빈 파일이에요.',
      fileTooLarge: `${megabytes}MB가 넘는 파일이에요.`,
      tooManyPixels: `${megapixels}메가픽셀이 넘는 이미지예요.`,
      notAnImage: '사진이나 PDF가 아니에요.',
      imageCut: '이미지 일부가 잘렸어요. 다시 저장하거나 내려받아 주세요.',
      imageUnreadable: '손상됐거나 열 수 없는 형식의 이미지예요.',
      pdfLocked: '암호가 걸린 PDF예요. 암호를 푼 파일이나 화면 캡처를 가져와 주세요.',
      pdfDamaged: '손상된 PDF예요. 다시 내려받아 주세요.',
      pdfTooLong: `${pdfPages}쪽이 넘는 PDF예요. 나눠서 가져와 주세요.`,
      storageFull: '저장할 공간이 없어요. 공간을 비운 뒤 다시 시도해 주세요.',
      unexpected: '저장하지 못했어요. 다시 시도해 주세요.',
    }),
  },
});
