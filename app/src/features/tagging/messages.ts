import { COMMISSION_PERCENT } from '@bogosa/contract';
import { defineMessages } from '@/context';

export const messages = defineMessages({
  en: {
    title: 'Products',
    hint: `You earn ${COMMISSION_PERCENT}% when a viewer taps a product in your video and buys it.`,
    add: 'Tag products',
    search: 'Search products',
    remove: (title: string) => `Remove ${title}`,
    earns: (amount: string) => `You earn ${amount} a sale`,
    count: (tagged: number, most: number) => `${tagged} of ${most} tagged`,
    withdrawn: 'Withdrawn',
    noMatch: 'No products found',
    noMatchHint: 'Try a shorter or different word.',
    noProducts: 'No products yet',
    noProductsHint: 'Products appear here once sellers list them.',
  },
  ko: {
    title: '상품',
    hint: `시청자가 영상 속 상품을 눌러 구매하면 판매 금액의 ${COMMISSION_PERCENT}%\u2060를 받아요.`,
    add: '상품 태그하기',
    search: '상품 검색',
    remove: (title) => `${title} 태그 지우기`,
    earns: (amount) => `1개 팔릴 때마다 ${amount}`,
    count: (tagged, most) => `${most}개 중 ${tagged}개 태그`,
    withdrawn: '판매 중지',
    noMatch: '찾는 상품이 없어요',
    noMatchHint: '더 짧거나 다른 단어로 검색해 보세요.',
    noProducts: '아직 상품이 없어요',
    noProductsHint: '판매자가 상품을 등록하면 여기에 보여요.',
  },
});
