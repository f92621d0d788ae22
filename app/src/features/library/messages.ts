import { defineMessages } from '@/context';

export const messages = defineMessages({
  en: {
    title: 'Your finds',
    shelves: { liked: 'Liked videos', saved: 'Saved', viewed: 'Recently viewed' },
    empty: {
      liked: { title: 'No liked videos yet', message: 'Tap the heart on a video to keep it here.' },
      saved: {
        title: 'Nothing saved yet',
        message: 'Tap the bookmark on a product to keep it here.',
      },
      viewed: { title: 'Nothing viewed lately', message: 'Products that you open appear here.' },
    },
    watchVideos: 'Watch videos',
    clear: 'Clear',
    clearAll: 'Clear all',
    clearTitle: 'Clear recently viewed products?',
    save: 'Save for later',
    saved: 'Saved',
    tapToView: 'Tap to see what you saved',
    follows: 'Follows',
    sides: { followers: 'Followers', following: 'Following' },
    nobody: { followers: 'No followers yet', following: 'Not following anyone yet' },
  },
  ko: {
    title: '보관함',
    shelves: { liked: '좋아요한 영상', saved: '찜한 상품', viewed: '최근 본 상품' },
    empty: {
      liked: { title: '좋아요한 영상이 없어요', message: '영상의 하트를 누르면 여기에 모여요.' },
      saved: { title: '찜한 상품이 없어요', message: '상품의 책갈피를 누르면 여기에 모여요.' },
      viewed: { title: '최근 본 상품이 없어요', message: '열어 본 상품이 여기에 보여요.' },
    },
    watchVideos: '영상 보러 가기',
    clear: '전체 삭제',
    clearAll: '모두 지우기',
    clearTitle: '최근 본 상품을 모두 지울까요?',
    save: '찜하기',
    saved: '찜했어요',
    tapToView: '눌러서 찜한 상품 보기',
    follows: '팔로우',
    sides: { followers: '팔로워', following: '팔로잉' },
    nobody: { followers: '아직 팔로워가 없어요', following: '아직 팔로우한 사람이 없어요' },
  },
});
