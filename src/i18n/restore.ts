import { counted, defineMessages } from './messages';

export const restoreText = defineMessages({
  en: {
    title: 'Restore a backup',
    start: {
      title: 'Bring your receipts back',
      message:
        'Choose the .medclaim file that you saved. You will see what it holds before anything changes.',
    },
    choose: 'Choose backup file',
    chooseAnother: 'Choose another file',
    open: 'Open backup',
    checking: 'Checking the backup',
    madeOn: (date: string) => `Backup of ${date}`,
    checked: 'The whole file was checked, and it is intact.',
    holds: {
      documents: 'Documents',
      cases: 'Cases',
      people: 'People',
      submissions: 'Submissions',
      drafts: 'Photos waiting for review',
    },
    replaces: (documents: number) => ({
      title: `It replaces the ${counted(documents, 'document')} on this device`,
      message: 'Whatever is not in the backup will be deleted, including people and rules.',
    }),
    replacesUnreadable: {
      title: 'It replaces the data that can’t be opened',
      message: 'Photos that are not in the backup are kept for you to review again.',
    },
    confirm: {
      title: 'Replace the data on this device?',
      message: 'This can’t be undone.',
      action: 'Replace',
    },
    restore: 'Restore',
    restoring: 'Restoring the backup',
    endings: {
      done: { title: 'The backup is restored', message: 'Your cases, rules and photos are back.' },
      storageFull: {
        title: 'Storage is full',
        message: 'The backup was not restored. Free up some space on this device, then try again.',
      },
      failed: {
        title: 'The backup was not restored',
        message: 'Your backup file is unchanged. Please try again.',
      },
    },
    failures: {
      pickFailed: {
        title: 'The file couldn’t be opened',
        message: 'Download it to this device, then choose it again.',
      },
      notABackup: {
        title: 'This file is not a backup',
        message: 'Choose a .medclaim file that this app made.',
      },
      backupTooNew: {
        title: 'This backup is from a newer version',
        message: 'Update the app, then restore it.',
      },
      backupDamaged: {
        title: 'This backup is cut short or altered',
        message: 'Nothing was changed. Copy or download the file again, or choose another backup.',
      },
      unsafePath: {
        title: 'This backup is not safe to restore',
        message: 'It names a file outside the app’s photos. Nothing was changed.',
      },
    },
    wrongPassphrase: 'This is not the backup’s passphrase. Check the capitals and the keyboard’s language.',
  },
  ko: {
    title: '백업 복원하기',
    start: {
      title: '영수증을 다시 가져와요',
      message: '저장해 둔 .medclaim 파일을 골라 주세요. 복원하기 전에 내용을 먼저 보여 드려요.',
    },
    choose: '백업 파일 고르기',
    chooseAnother: '다른 파일 고르기',
    open: '백업 열기',
    checking: '백업을 확인하고 있어요',
    madeOn: (date) => `${date} 백업`,
    checked: '파일을 끝까지 확인했고, 이상이 없어요.',
    holds: {
      documents: '서류',
      cases: '청구 건',
      people: '가족',
      submissions: '제출 내역',
      drafts: '확인을 기다리는 사진',
    },
    replaces: (documents) => ({
      title: `이 기기의 서류 ${documents}장이 백업 내용으로 바뀌어요`,
      message: '백업에 없는 것은 가족과 지원 기준까지 모두 지워져요.',
    }),
    replacesUnreadable: {
      title: '열 수 없는 데이터가 백업 내용으로 바뀌어요',
      message: '백업에 없는 사진은 다시 확인할 수 있게 남겨 둬요.',
    },
    confirm: { title: '이 기기의 데이터를 바꿀까요?', message: '되돌릴 수 없어요.', action: '바꾸기' },
    restore: '복원하기',
    restoring: '백업을 복원하고 있어요',
    endings: {
      done: { title: '백업을 복원했어요', message: '청구 건, 지원 기준, 사진이 돌아왔어요.' },
      storageFull: {
        title: '저장 공간이 부족해요',
        message: '백업을 복원하지 못했어요. 기기의 공간을 비운 뒤 다시 시도해 주세요.',
      },
      failed: {
        title: '백업을 복원하지 못했어요',
        message: '백업 파일은 그대로 있어요. 다시 시도해 주세요.',
      },
    },
    failures: {
      pickFailed: { title: '파일을 열지 못했어요', message: '파일을 기기에 내려받은 뒤 다시 골라 주세요.' },
      notABackup: { title: '백업 파일이 아니에요', message: '이 앱에서 만든 .medclaim 파일을 골라 주세요.' },
      backupTooNew: {
        title: '더 새로운 버전에서 만든 백업이에요',
        message: '앱을 업데이트한 뒤 복원해 주세요.',
      },
      backupDamaged: {
        title: '백업 파일이 잘렸거나 바뀌었어요',
        message: '아무것도 바꾸지 않았어요. 파일을 다시 받아 오거나 다른 백업을 골라 주세요.',
      },
      unsafePath: {
        title: '안전하지 않은 백업이에요',
        message: '앱의 사진 폴더 밖을 가리키는 파일이 들어 있어요. 아무것도 바꾸지 않았어요.',
      },
    },
    wrongPassphrase: '암호가 맞지 않아요. 대소문자와 한/영 상태를 확인해 주세요.',
  },
});
