import { MIN_PASSPHRASE_LENGTH } from '@/domain/backup/passphrase';

import { counted, defineMessages } from './messages';

export const backupText = defineMessages({
  en: {
    title: 'Back up',
    lead: 'Everything in one locked file',
    about:
      'It holds your cases, rules and photos, including the unmasked originals. Keep it somewhere other than this device.',
    passphrase: 'Passphrase',
    passphraseHint: `At least ${MIN_PASSPHRASE_LENGTH} characters. A few unrelated words work well.`,
    tooShort: `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
    repeated: 'Passphrase again',
    differs: 'The two passphrases differ.',
    showPassphrase: 'Show passphrase',
    showPassphraseHint: 'Turn this on to type in Korean',
    noReset: {
      title: 'A forgotten passphrase can’t be reset',
      message: 'Nobody can open the backup without it.',
    },
    make: 'Make backup',
    making: 'Making the backup',
    made: {
      title: 'Did you save the file?',
      message: 'Keep it where you can reach it without this device, such as a cloud drive.',
    },
    saved: 'Yes, it’s saved',
    shareAgain: 'Send the file again',
    incomplete: (count: number) => `The backup lacks ${counted(count, 'photo')} that this device has lost`,
  },
  ko: {
    title: '백업하기',
    lead: '모든 기록을 잠긴 파일 하나에 담아요',
    about:
      '청구 건, 지원 기준, 사진이 들어가고 가리기 전 원본도 포함돼요. 이 기기가 아닌 곳에 보관해 주세요.',
    passphrase: '백업 암호',
    passphraseHint: `${MIN_PASSPHRASE_LENGTH}자 이상으로 정해 주세요. 서로 관계없는 단어 몇 개를 이으면 좋아요.`,
    tooShort: `${MIN_PASSPHRASE_LENGTH}자 이상 입력해 주세요.`,
    repeated: '백업 암호 확인',
    differs: '두 암호가 서로 달라요.',
    showPassphrase: '암호 보기',
    showPassphraseHint: '한글로 입력하려면 켜 주세요',
    noReset: { title: '암호를 잊으면 찾을 수 없어요', message: '암호 없이는 누구도 백업을 열 수 없어요.' },
    make: '백업 만들기',
    making: '백업을 만들고 있어요',
    made: {
      title: '파일을 저장했나요?',
      message: '클라우드 드라이브처럼 이 기기가 없어도 꺼낼 수 있는 곳에 보관해 주세요.',
    },
    saved: '네, 저장했어요',
    shareAgain: '파일 다시 보내기',
    incomplete: (count) => `기기에서 사라진 사진 ${count}장은 백업에 없어요`,
  },
});
