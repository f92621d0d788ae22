import { COMMISSION_PERCENT, limits, MINUTE_MS } from '@bogosa/contract';
import { defineMessages } from '@/context';

const { digits, lifetimeMs } = limits.code;
const minutes = lifetimeMs / MINUTE_MS;

export const messages = defineMessages({
  en: {
    headline: 'See it. Love it.',
    brand: 'Bogosa.',
    pitch: 'Short videos of things people really use, with the price one tap away.',
    watch: { title: 'Watch', detail: 'A feed that follows your taste' },
    buy: { title: 'Buy', detail: 'Straight from the video' },
    earn: { title: 'Earn', detail: `${COMMISSION_PERCENT}% of what your videos sell` },
    getStarted: 'Get started',
    otherLanguage: '한국어',
    sessionEnded: 'Your session has ended. Sign in again to carry on.',

    signInTitle: 'Sign in or join',
    signInHint: "We'll send you a one-time code. There's no password to remember.",
    contact: 'Phone or e-mail',
    sendCode: 'Send code',

    codeTitle: 'Enter your code',
    codeHint: `Within ${minutes} minutes, enter the ${digits} digits sent to`,
    code: 'Code',
    verify: 'Verify',
    resend: 'Resend code',
    resendIn: (clock: string) => `Resend code in ${clock}`,
    resent: 'We sent a new code',

    preferences: 'Preferences',
    preferencesTitle: 'What are you into?',
    preferencesHint: 'Your feed starts from these, and learns as you like and buy.',
    picked: (count: number) => `${count} picked`,
    preferencesSaved: 'Preferences saved',
    signOut: 'Sign out',
    lookAround: 'Look around',
  },
  ko: {
    headline: '보다가 마음에 들면,',
    brand: '보고사.',
    pitch: '직접 써 본 사람들의 짧은 영상을 보고, 그 자리에서 바로 사요.',
    watch: { title: '보고', detail: '내 취향을 따라오는 피드' },
    buy: { title: '사고', detail: '영상 속 상품을 바로 구매' },
    earn: { title: '벌고', detail: `내 영상으로 팔린 금액의 ${COMMISSION_PERCENT}%` },
    getStarted: '시작하기',
    otherLanguage: 'English',
    sessionEnded: '로그인이 만료됐어요. 다시 로그인해 주세요.',

    signInTitle: '로그인 또는 가입',
    signInHint: '비밀번호 없이 인증번호만으로 시작해요.',
    contact: '휴대폰 번호 또는 이메일',
    sendCode: '인증번호 받기',

    codeTitle: '인증번호를 입력해 주세요',
    codeHint: `아래로 보낸 ${digits}자리 번호를 ${minutes}분 안에 입력해 주세요.`,
    code: '인증번호',
    verify: '확인',
    resend: '인증번호 다시 받기',
    resendIn: (clock) => `${clock} 후에 다시 받을 수 있어요`,
    resent: '새 인증번호를 보냈어요',

    preferences: '관심사',
    preferencesTitle: '어떤 걸 좋아하세요?',
    preferencesHint: '고른 관심사로 피드를 시작하고, 좋아요와 구매로 취향을 알아 가요.',
    picked: (count) => `${count}개 선택`,
    preferencesSaved: '관심사를 저장했어요',
    signOut: '로그아웃',
    lookAround: '둘러보기',
  },
});
