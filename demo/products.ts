import type { NewProduct } from '@bogosa/contract';

export interface DemoProduct extends Omit<NewProduct, 'imageIds'> {
  slug: string;
  /** A seller's handle. */
  seller: string;
}

export const products: DemoProduct[] = [
  {
    slug: 'moisture-cream',
    seller: 'dewy_lab',
    title: '수분크림 50ml',
    description:
      '히알루론산을 담아 끈적임 없이 촉촉한 젤 크림이에요.\nA light gel cream with hyaluronic acid that never feels sticky.',
    priceKrw: 24000,
    stock: 240,
    options: [],
    preferenceItemIds: [1, 34],
  },
  {
    slug: 'vitamin-serum',
    seller: 'dewy_lab',
    title: '비타민 세럼 30ml',
    description:
      '제주 감귤 추출물로 아침 피부를 맑게 가꿔요.\nJeju tangerine extract for brighter-looking morning skin.',
    priceKrw: 32000,
    stock: 180,
    options: [],
    preferenceItemIds: [1],
  },
  {
    slug: 'velvet-lipstick',
    seller: 'dewy_lab',
    title: '벨벳 립스틱',
    description:
      '한 번만 발라도 선명하고 보송하게 마무리돼요.\nFull colour in one stroke, with a soft matte finish.',
    priceKrw: 18000,
    stock: 300,
    options: ['로즈 Rose', '코랄 Coral', '브릭 Brick'],
    optionLabels: ['색상'],
    preferenceItemIds: [2],
  },
  {
    slug: 'sun-cream',
    seller: 'dewy_lab',
    title: '데일리 선크림 SPF50+',
    description:
      '백탁 없이 가볍게 발려요. 얼굴과 몸에 함께 쓰세요.\nLight, with no white cast. For face and body.',
    priceKrw: 16900,
    stock: 260,
    options: [],
    preferenceItemIds: [1, 5, 29],
  },
  {
    slug: 'fig-perfume',
    seller: 'dewy_lab',
    title: '무화과 향수 50ml',
    description:
      '잘 익은 무화과로 시작해 삼나무 향으로 남아요.\nOpens with ripe fig and settles into cedar.',
    priceKrw: 59000,
    stock: 60,
    options: [],
    preferenceItemIds: [4],
  },
  {
    slug: 'camellia-shampoo',
    seller: 'dewy_lab',
    title: '동백 샴푸 500ml',
    description:
      '동백 오일로 윤기를 더하는 약산성 샴푸예요.\nA mild shampoo with camellia oil, in a refillable bottle.',
    priceKrw: 21000,
    stock: 150,
    options: [],
    preferenceItemIds: [3, 33],
  },
  {
    slug: 'glow-cushion',
    seller: 'dewy_lab',
    title: '글로우 쿠션 15g',
    description:
      '얇게 밀착되어 은은하게 빛나요. 퍼프가 들어 있어요.\nThin, luminous cover. Comes with a puff.',
    priceKrw: 28000,
    stock: 130,
    options: ['21호 Ivory', '23호 Beige', '25호 Sand'],
    optionLabels: ['호수'],
    preferenceItemIds: [2],
  },
  {
    slug: 'house-blend',
    seller: 'ongi_table',
    title: 'House Blend Coffee 200g',
    description:
      '초콜릿과 견과류 향의 중배전 원두예요. 매주 볶아요.\nMedium roast with chocolate and nut notes, roasted weekly.',
    priceKrw: 14500,
    stock: 200,
    options: ['홀빈 Whole bean', '핸드드립 Filter grind'],
    optionLabels: ['분쇄'],
    preferenceItemIds: [13],
  },
  {
    slug: 'drip-kettle',
    seller: 'ongi_table',
    title: 'Electric Drip Kettle',
    description:
      '가는 물줄기와 1도 단위 온도 조절로 편하게 내려요.\nA steady, narrow pour and temperature control to the degree.',
    priceKrw: 69000,
    stock: 45,
    options: [],
    preferenceItemIds: [13, 17, 26],
  },
  {
    slug: 'ceramic-mug',
    seller: 'ongi_table',
    title: 'Ceramic Mug 350ml',
    description:
      '이천 공방에서 하나씩 빚었어요. 식기세척기에 넣어도 돼요.\nThrown by hand in Icheon. Dishwasher safe.',
    priceKrw: 19000,
    stock: 80,
    options: [],
    preferenceItemIds: [17, 13],
  },
  {
    slug: 'yuja-tea',
    seller: 'ongi_table',
    title: '고흥 유자차 500g',
    description:
      '얇게 썬 유자를 꿀에 재웠어요. 개봉 후 냉장 보관하세요.\nThinly sliced yuja in honey. Refrigerate after opening.',
    priceKrw: 12900,
    stock: 220,
    options: [],
    preferenceItemIds: [13, 15, 34],
  },
  {
    slug: 'macarons',
    seller: 'ongi_table',
    title: '수제 마카롱 6개입',
    description:
      '딸기, 말차, 유자 맛이 두 개씩. 아몬드, 달걀, 우유가 들어 있어요.\nTwo each of strawberry, matcha and yuja. Contains almond, egg and milk.',
    priceKrw: 15000,
    stock: 70,
    options: [],
    preferenceItemIds: [16, 12],
  },
  {
    slug: 'ramyeon-pot',
    seller: 'ongi_table',
    title: '양은 라면 냄비 18cm',
    description:
      '물이 금방 끓어 면이 꼬들꼬들해요. 인덕션에는 쓸 수 없어요.\nBoils fast for springy noodles. Not for induction hobs.',
    priceKrw: 9900,
    stock: 280,
    options: [],
    preferenceItemIds: [14, 17, 27, 34],
  },
  {
    slug: 'mushroom-lamp',
    seller: 'ongi_table',
    title: 'Mushroom Lamp',
    description:
      '밝기를 3단계로 바꾸는 따뜻한 조명이에요. USB-C로 충전해요.\nWarm light at three levels. Charges by USB-C.',
    priceKrw: 39000,
    stock: 90,
    options: [],
    preferenceItemIds: [18, 26],
  },
  {
    slug: 'monstera',
    seller: 'ongi_table',
    title: 'Potted Monstera',
    description:
      '토분에 심어 보내요. 겉흙이 마르면 물을 주세요.\nArrives in a clay pot. Water when the topsoil is dry.',
    priceKrw: 27000,
    stock: 8,
    options: [],
    preferenceItemIds: [20, 18],
  },
  {
    slug: 'soy-candle',
    seller: 'ongi_table',
    title: 'Hinoki Soy Candle',
    description: '비 온 뒤 편백 숲의 향을 담았어요.\nSmells of a cypress forest after rain.',
    priceKrw: 22000,
    stock: 110,
    options: [],
    preferenceItemIds: [4, 18, 33],
  },
  {
    slug: 'everyday-hoodie',
    seller: 'daily_gear',
    title: '오버핏 후드티',
    description:
      '도톰한 면 100% 원단의 남녀 공용 후드티예요.\nA relaxed unisex fit in heavy pure cotton.',
    variants: [
      { option: '레귤러 / S', priceKrw: 45000, stock: 30 },
      { option: '레귤러 / M', priceKrw: 45000, stock: 0 },
      { option: '레귤러 / L', priceKrw: 45000, stock: 4 },
      { option: '레귤러 / XL', priceKrw: 47000, stock: 25 },
      { option: '기모 / S', priceKrw: 49000, stock: 20 },
      { option: '기모 / M', priceKrw: 49000, stock: 30 },
      { option: '기모 / L', priceKrw: 49000, stock: 30 },
      { option: '기모 / XL', priceKrw: 51000, stock: 15 },
    ],
    optionLabels: ['원단', '사이즈'],
    preferenceItemIds: [6, 7],
  },
  {
    slug: 'court-sneakers',
    seller: 'daily_gear',
    title: '코트 스니커즈',
    description:
      '푹신한 깔창으로 오래 걸어도 편해요. 정사이즈예요.\nCushioned for long walks. True to size.',
    priceKrw: 79000,
    stock: 120,
    options: ['230', '240', '250', '260', '270', '280'],
    optionLabels: ['사이즈'],
    preferenceItemIds: [9, 7, 6],
  },
  {
    slug: 'mini-bag',
    seller: 'daily_gear',
    title: '미니 토트백',
    description:
      '휴대폰과 지갑이 쏙 들어가는 비건 가죽 가방이에요.\nVegan leather, with room for a phone and a wallet.',
    priceKrw: 52000,
    stock: 55,
    options: [],
    preferenceItemIds: [10, 8, 11],
  },
  {
    slug: 'wireless-headphones',
    seller: 'daily_gear',
    title: 'Wireless Headphones',
    description:
      '노이즈 캔슬링으로 출근길도 조용해요.\nNoise cancelling and soft ear pads for a quiet commute.',
    priceKrw: 129000,
    stock: 65,
    options: [],
    preferenceItemIds: [22, 24, 23],
  },
  {
    slug: 'film-camera',
    seller: 'daily_gear',
    title: '35mm 필름 카메라',
    description:
      '플래시가 달린 다회용 카메라예요. 필름은 따로 준비하세요.\nReusable, with a built-in flash. Film not included.',
    priceKrw: 49000,
    stock: 40,
    options: [],
    preferenceItemIds: [25, 29],
  },
  {
    slug: 'camping-lantern',
    seller: 'daily_gear',
    title: 'Camping Lantern',
    description:
      '호롱불처럼 따뜻한 충전식 LED 랜턴이에요.\nA rechargeable LED lantern with the glow of an oil lamp.',
    priceKrw: 35000,
    stock: 140,
    options: [],
    preferenceItemIds: [27, 18],
  },
  {
    slug: 'two-person-tent',
    seller: 'daily_gear',
    title: 'Two-Person Tent',
    description:
      '혼자서도 쉽게 치는 방수 텐트예요. 가방과 팩이 들어 있어요.\nWaterproof and easy to pitch alone. Bag and pegs included.',
    priceKrw: 159000,
    stock: 42,
    options: [],
    preferenceItemIds: [27, 29],
  },
  {
    slug: 'steel-tumbler',
    seller: 'daily_gear',
    title: '보온 텀블러 600ml',
    description:
      '이중 진공 스테인리스라 얼음이 오래가요.\nDouble-walled steel that keeps ice for the afternoon.',
    priceKrw: 23000,
    stock: 210,
    options: [],
    preferenceItemIds: [28, 33, 27],
  },
];
