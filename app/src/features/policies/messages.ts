import { defineMessages } from '@/context';

export const messages = defineMessages({
  en: {
    byContinuing:
      'By continuing, you confirm that you are 14 or over, and agree to the terms of service and the privacy policy.',
    support: (contact: string) => `Support: ${contact}`,
    askTitle: 'Before you go on',
    askHint: 'Please read these, and agree to keep using Bogosa.',
    agree: "I'm 14 or over, and I agree",
    declineTitle: 'Sign out without agreeing?',
    declineHint: 'Your account stays. You can agree when you next sign in.',
    signOut: 'Sign out',
    about: 'About and support',
    whoSells: 'Seller information',
    seller: (shopName: string) => `Sold by ${shopName}`,
    noDetails: 'This seller has not given their business details yet.',
    marketplace: 'Marketplace',
  },
  ko: {
    byContinuing:
      '계속하면 만 14세 이상임을 확인하고, 이용약관과 개인정보 처리방침에 동의하게 돼요.',
    support: (contact) => `고객센터: ${contact}`,
    askTitle: '약관 동의가 필요해요',
    askHint: '아래 내용을 읽고 동의하면 보고사를 계속 이용할 수 있어요.',
    agree: '만 14세 이상이고, 동의해요',
    declineTitle: '동의하지 않고 로그아웃할까요?',
    declineHint: '계정은 그대로 남아요. 다음에 로그인할 때 동의할 수 있어요.',
    signOut: '로그아웃',
    about: '고객센터·약관',
    whoSells: '판매자 정보',
    seller: (shopName) => `판매자 ${shopName}`,
    noDetails: '아직 사업자 정보를 등록하지 않은 판매자예요.',
    marketplace: '운영사',
  },
});
