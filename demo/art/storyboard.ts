import { bean, blossom, bubble, citrus, leaf, musicNote, sparkle } from './motifs';
import { palettes, type Palette } from './palettes';
import { campsite, desk, kitchen, street, vanity, type Scene } from './scenes';
import { glow, WHITE, type Svg } from './svg';

export interface Shot {
  scene: Scene;
  palette: Palette;
  headline: string;
  subline: string;
  /** The ornament that drifts through the frame. */
  motif: Svg;
}

const { aqua, rose, apricot, lilac, sage, butter, night, dusk } = palettes;
const firefly = glow(0, 0, 26);

const rows: Record<string, [Scene, Palette, string, string, Svg]> = {
  'dewy-morning': [vanity, aqua, '속건조, 이제 안녕', '아침마다 바르는 수분크림', bubble()],
  'home-cafe': [kitchen, sage, '우리 집이 카페', '주말 아침 홈카페 3종', bean()],
  'starry-camp': [campsite, night, '별 보러 갈래요?', '둘이 떠나는 감성 캠핑', firefly],
  'daily-look': [street, apricot, '오늘 뭐 입지?', '성수동 데일리룩', sparkle()],
  'cosy-corner': [desk, night, '조명 하나 바꿨을 뿐', '밤이 기다려지는 내 방', firefly],
  'rose-lips': [vanity, rose, '매일 손이 가는 조합', '벨벳 립과 글로우 쿠션', blossom('#FFF1F3')],
  'midnight-ramyeon': [campsite, dusk, '라면은 역시 밖에서', '금방 끓는 양은 냄비', firefly],
  'focus-playlist': [
    desk,
    sage,
    '소음 끄고, 집중 켜고',
    '하루 종일 편한 헤드폰',
    musicNote('#70589F'),
  ],
  'dessert-time': [kitchen, rose, '오후 세 시의 행복', '쫀득한 수제 마카롱', blossom(WHITE)],
  'new-sneakers': [street, aqua, '어디에나 잘 어울려', '매일 신는 흰 운동화', sparkle()],
  'vanity-top-five': [vanity, sage, '공병템 BEST 5', '끝까지 다 쓴 것만 모았어요', bubble()],
  'plant-corner': [desk, butter, '초록이 사는 창가', '식물과 향으로 채운 방', leaf('#6FA57A')],
  'yuja-evening': [kitchen, aqua, '추운 날엔 유자차', '달콤하고 향긋한 한 잔', citrus('#FFC92E')],
  'film-walk': [street, dusk, '필름에 담은 서울', '한 롤 들고 노을 산책', sparkle('#FFF3C9')],
  'fig-scent': [vanity, lilac, '무슨 향수 쓰세요?', '은은하게 남는 무화과 향', blossom('#FBF3FF')],
  'hiking-kit': [campsite, aqua, '가볍게 산으로', '꼭 챙기는 준비물 셋', leaf('#8DBF7A')],
  'vitamin-drop': [vanity, apricot, '비타민 한 방울', '맑게 깨우는 감귤 세럼', citrus('#FF9A1F')],
  'morning-drip': [kitchen, butter, '천천히 내리는 아침', '물줄기가 고운 드립 포트', bean()],
};

export function shotFor(videoSlug: string): Shot {
  const row = rows[videoSlug];
  if (!row) throw new Error(`No shot for the video "${videoSlug}".`);
  const [scene, palette, headline, subline, motif] = row;
  return { scene, palette, headline, subline, motif };
}
