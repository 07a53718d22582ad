import { defineMessages } from './messages';

export const shellText = defineMessages({
  en: {
    toCases: 'Go to Cases',
    notFound: { title: 'There is no such page', message: 'The link may be old or mistyped.' },
    crashed: { title: 'Something went wrong', message: 'What you saved is still there.' },
    problems: {
      openElsewhere: {
        title: 'The app is open in another tab',
        message: 'Use that tab, or close it and the app will open here.',
      },
      databaseDamaged: {
        title: 'Your saved data is damaged',
        message:
          'Nothing was changed, and your photos are still on this device. Restore a backup if you have one.',
      },
      databaseMissing: {
        title: 'Your saved records are missing',
        message: 'Your photos are still on this device. Restore a backup if you have one.',
      },
      databaseTooNew: {
        title: 'Your data is from a newer version',
        message: 'Nothing was changed. Update the app to open it, or restore an older backup in its place.',
      },
      storageFull: {
        title: 'Storage is full',
        message: 'Free up some space on this device, then try again.',
      },
      unexpected: {
        title: 'The app couldn’t open its storage',
        message: 'Please try again. In a browser, use a window that is not private and allow site data.',
      },
    },
  },
  ko: {
    toCases: '홈으로 가기',
    notFound: { title: '없는 페이지예요', message: '오래됐거나 잘못된 주소일 수 있어요.' },
    crashed: { title: '문제가 생겼어요', message: '저장해 둔 내용은 그대로 있어요.' },
    problems: {
      openElsewhere: {
        title: '다른 탭에서 앱이 열려 있어요',
        message: '그 탭에서 계속하거나, 그 탭을 닫으면 여기서 열려요.',
      },
      databaseDamaged: {
        title: '저장된 데이터가 손상됐어요',
        message: '아무것도 바꾸지 않았고, 사진은 기기에 그대로 있어요. 백업이 있다면 복원해 주세요.',
      },
      databaseMissing: {
        title: '저장된 기록을 찾을 수 없어요',
        message: '사진은 기기에 그대로 있어요. 백업이 있다면 복원해 주세요.',
      },
      databaseTooNew: {
        title: '더 새로운 버전에서 저장한 데이터예요',
        message:
          '아무것도 바꾸지 않았어요. 앱을 업데이트하면 열 수 있어요. 대신 예전 백업을 복원할 수도 있어요.',
      },
      storageFull: { title: '저장 공간이 부족해요', message: '기기의 공간을 비운 뒤 다시 시도해 주세요.' },
      unexpected: {
        title: '저장소를 열지 못했어요',
        message: '다시 시도해 주세요. 브라우저라면 시크릿 창이 아닌 창에서 사이트 데이터를 허용해 주세요.',
      },
    },
  },
});
