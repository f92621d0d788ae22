import { defineMessages } from '@/context';

export const messages = defineMessages({
  en: {
    title: 'Search',
    field: 'Search videos, products and creators',
    resultTypes: 'Result type',
    types: { videos: 'Videos', products: 'Products', creators: 'Creators' },
    nothingFor: (query: string) => `Nothing for “${query}”`,
    nothingHint: 'Try a shorter word, or another tab.',
    recent: 'Recent searches',
    clear: 'Clear',
    newCreators: 'New creators',
    newProducts: 'Just in',
    noProducts: 'No products yet',
    noProductsHint: 'New products appear here as sellers list them.',
  },
  ko: {
    title: '검색',
    field: '영상, 상품, 크리에이터 검색',
    resultTypes: '결과 종류',
    types: { videos: '영상', products: '상품', creators: '크리에이터' },
    nothingFor: (query) => `‘${query}’ 검색 결과가 없어요`,
    nothingHint: '더 짧은 단어로 찾거나 다른 탭을 확인해 보세요.',
    recent: '최근 검색어',
    clear: '전체 삭제',
    newCreators: '새로운 크리에이터',
    newProducts: '새로 들어온 상품',
    noProducts: '아직 상품이 없어요',
    noProductsHint: '판매자가 상품을 올리면 여기에 보여요.',
  },
});
