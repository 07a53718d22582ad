import { defineMessages } from './messages';

export const lockText = defineMessages({
  en: {
    setting: 'Lock the app',
    available: 'Opens with your face, fingerprint or passcode',
    unavailable: 'Needs the phone app, and a screen lock on the phone',
    locked: 'The app is locked',
    unlock: 'Unlock',
    prompt: 'Confirm that it’s you',
  },
  ko: {
    setting: '앱 잠금',
    available: '얼굴, 지문 또는 기기 암호로 열어요',
    unavailable: '화면 잠금을 설정한 휴대폰의 앱에서 쓸 수 있어요',
    locked: '앱이 잠겨 있어요',
    unlock: '잠금 해제',
    prompt: '본인인지 확인해 주세요',
  },
});
