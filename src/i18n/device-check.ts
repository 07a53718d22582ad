import { counted, defineMessages } from './messages';

export const deviceCheckText = defineMessages({
  en: {
    title: 'Check this device',
    about: 'A made-up receipt goes through each part of the app. Your own data is not touched.',
    start: 'Start the check',
    steps: {
      store: 'Store a photo',
      recognize: 'Recognize its text',
      read: 'Read its fields and find the ID number',
      mask: 'Mask the ID number',
      pdf: 'Make a PDF',
      encrypt: 'Encrypt as a backup does',
      remind: 'Schedule and cancel a reminder',
      cleanUp: 'Delete the photo',
    },
    notRun: 'Not checked yet',
    outcomes: {
      passed: (seconds: string) => `Passed · ${seconds} s`,
      failed: (seconds: string) => `Failed · ${seconds} s`,
      skipped: (): string => 'Skipped · notifications are off, or this is a browser',
    },
    allPassed: { title: 'The app works on this device', message: 'The check left nothing behind.' },
    someFailed: (count: number) => ({
      title: `${counted(count, 'step')} failed`,
      message: 'The message under each says what went wrong, and holds none of your data.',
    }),
  },
  ko: {
    title: '이 기기 점검하기',
    about: '가상의 영수증으로 앱의 기능을 하나씩 확인해요. 내 데이터는 건드리지 않아요.',
    start: '점검 시작',
    steps: {
      store: '사진 저장',
      recognize: '글자 인식',
      read: '항목 읽기와 주민번호 찾기',
      mask: '주민번호 가리기',
      pdf: 'PDF 만들기',
      encrypt: '백업 암호화',
      remind: '알림 예약과 취소',
      cleanUp: '사진 삭제',
    },
    notRun: '점검 전',
    outcomes: {
      passed: (seconds) => `통과 · ${seconds}초`,
      failed: (seconds) => `실패 · ${seconds}초`,
      skipped: () => '건너뜀 · 알림이 꺼져 있거나 브라우저예요',
    },
    allPassed: { title: '이 기기에서 잘 동작해요', message: '점검에 쓴 파일은 모두 지웠어요.' },
    someFailed: (count) => ({
      title: `${count}개 항목이 실패했어요`,
      message: '항목 아래에 원인이 적혀 있어요. 개인정보는 들어 있지 않아요.',
    }),
  },
});
