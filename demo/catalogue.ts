export { products, type DemoProduct } from './products';

export interface DemoCreator {
  handle: string;
  displayName: string;
  bio: string;
}

export interface DemoSeller extends DemoCreator {
  shopName: string;
}

export interface DemoVideo {
  slug: string;
  /** A creator's handle. */
  creator: string;
  caption: string;
  productSlugs: string[];
  durationMs: number;
}

export const sellers: DemoSeller[] = [
  {
    handle: 'dewy_lab',
    displayName: '이슬연구소',
    shopName: '이슬연구소 Dewy Lab',
    bio: '매일 써도 순한 화장품을 만들어요. Gentle beauty for every day.',
  },
  {
    handle: 'ongi_table',
    displayName: '온기상점',
    shopName: '온기상점 Ongi Table',
    bio: '식탁과 방에 온기를 더해요. Warm things for the table and home.',
  },
  {
    handle: 'daily_gear',
    displayName: '데일리기어',
    shopName: '데일리기어 Daily Gear',
    bio: '출근길부터 캠핑장까지. From the commute to the campsite.',
  },
];

export const creators: DemoCreator[] = [
  {
    handle: 'glow_diary',
    displayName: '글로우 다이어리',
    bio: '끝까지 써 본 것만 소개해요. Only what I finish.',
  },
  {
    handle: 'home_cafe_log',
    displayName: '홈카페 로그',
    bio: '집에서 내리는 하루 한 잔. One cup a day, made at home.',
  },
  {
    handle: 'weekend_camp',
    displayName: '주말엔 캠핑',
    bio: '금요일 밤이면 떠나요. Gone by Friday night.',
  },
  {
    handle: 'seoul_fit',
    displayName: '서울핏',
    bio: '걷기 좋은 서울의 옷차림. Outfits for walking Seoul.',
  },
  {
    handle: 'small_room',
    displayName: '작은방 연구소',
    bio: '여섯 평을 아늑하게. Making a small room cosy.',
  },
];

export const videos: DemoVideo[] = [
  {
    slug: 'dewy-morning',
    creator: 'glow_diary',
    caption: '속건조 잡는 아침 수분크림 💧 My morning moisture cream',
    productSlugs: ['moisture-cream'],
    durationMs: 6000,
  },
  {
    slug: 'home-cafe',
    creator: 'home_cafe_log',
    caption: '주말 아침, 우리 집이 카페 ☕ A slow weekend home cafe',
    productSlugs: ['house-blend', 'drip-kettle', 'ceramic-mug'],
    durationMs: 6000,
  },
  {
    slug: 'starry-camp',
    creator: 'weekend_camp',
    caption: '별 보러 가는 날 챙긴 것들 ⛺ Packed for a night under the stars',
    productSlugs: ['two-person-tent', 'camping-lantern'],
    durationMs: 6000,
  },
  {
    slug: 'daily-look',
    creator: 'seoul_fit',
    caption: '성수동 가는 날의 데일리룩 What I wear to Seongsu',
    productSlugs: ['everyday-hoodie', 'court-sneakers', 'mini-bag'],
    durationMs: 6000,
  },
  {
    slug: 'cosy-corner',
    creator: 'small_room',
    caption: '조명 하나로 달라지는 내 방 One lamp, a whole new room',
    productSlugs: ['mushroom-lamp'],
    durationMs: 6000,
  },
  {
    slug: 'rose-lips',
    creator: 'glow_diary',
    caption: '요즘 매일 바르는 립과 쿠션 The lip and cushion I wear daily',
    productSlugs: ['velvet-lipstick', 'glow-cushion'],
    durationMs: 6000,
  },
  {
    slug: 'midnight-ramyeon',
    creator: 'weekend_camp',
    caption: '밖에서 먹는 라면이 최고 🍜 Ramyeon tastes best outdoors',
    productSlugs: ['ramyeon-pot'],
    durationMs: 6000,
  },
  {
    slug: 'focus-playlist',
    creator: 'small_room',
    caption: '집중이 필요할 때 쓰는 헤드폰 🎧 My headphones for deep focus',
    productSlugs: ['wireless-headphones'],
    durationMs: 6000,
  },
  {
    slug: 'dessert-time',
    creator: 'home_cafe_log',
    caption: '오후 세 시엔 마카롱 Macarons at three',
    productSlugs: ['macarons'],
    durationMs: 6000,
  },
  {
    slug: 'new-sneakers',
    creator: 'seoul_fit',
    caption: '어디에나 어울리는 흰 운동화 👟 White sneakers that go with everything',
    productSlugs: ['court-sneakers'],
    durationMs: 6000,
  },
  {
    slug: 'vanity-top-five',
    creator: 'glow_diary',
    caption: '끝까지 다 쓴 화장대 추천템 5 Five things I used to the last drop',
    productSlugs: [
      'moisture-cream',
      'vitamin-serum',
      'sun-cream',
      'camellia-shampoo',
      'velvet-lipstick',
    ],
    durationMs: 6000,
  },
  {
    slug: 'plant-corner',
    creator: 'small_room',
    caption: '초록이 있는 창가 꾸미기 🌿 Styling a green window corner',
    productSlugs: ['monstera', 'soy-candle'],
    durationMs: 6000,
  },
  {
    slug: 'yuja-evening',
    creator: 'home_cafe_log',
    caption: '추운 날엔 따뜻한 유자차 🍋 Hot yuja tea for cold days',
    productSlugs: ['yuja-tea'],
    durationMs: 6000,
  },
  {
    slug: 'film-walk',
    creator: 'seoul_fit',
    caption: '필름 한 롤 들고 서울 산책 📷 A Seoul walk on one roll of film',
    productSlugs: ['film-camera'],
    durationMs: 6000,
  },
  {
    slug: 'fig-scent',
    creator: 'glow_diary',
    caption: '무슨 향수냐고 자꾸 물어봐요 The scent everyone asks about',
    productSlugs: ['fig-perfume'],
    durationMs: 6000,
  },
  {
    slug: 'hiking-kit',
    creator: 'weekend_camp',
    caption: '가벼운 산행 준비물 셋 Three things for an easy hike',
    productSlugs: ['steel-tumbler', 'sun-cream', 'film-camera'],
    durationMs: 6000,
  },
  {
    slug: 'vitamin-drop',
    creator: 'glow_diary',
    caption: '칙칙한 날엔 비타민 한 방울 🍊 A drop of vitamin C for dull days',
    productSlugs: ['vitamin-serum'],
    durationMs: 6000,
  },
  {
    slug: 'morning-drip',
    creator: 'home_cafe_log',
    caption: '천천히 내리는 아침 커피 Pouring the first coffee of the day',
    productSlugs: ['drip-kettle'],
    durationMs: 6000,
  },
];
