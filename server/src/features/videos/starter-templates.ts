import {
  NEUTRAL_PRESET,
  type Preset,
  type PresetParams,
  type Recipe,
  type RecipeSlot,
} from '@bogosa/contract';

/** The same on every server, and ordered before anything that an operator adds. */
function starterId(number: number): string {
  return `00000000-0000-7000-8000-${String(number).padStart(12, '0')}`;
}

function preset(
  number: number,
  name: string,
  nameKo: string,
  params: Partial<PresetParams>,
): Preset {
  return { id: starterId(number), name, nameKo, params: { ...NEUTRAL_PRESET, ...params } };
}

function slot(label: string, labelKo: string, durationSec: number): RecipeSlot {
  return { label, labelKo, durationSec };
}

const warm = preset(1, 'Warm', '따뜻하게', { brightness: 0.02, saturation: 1.1, warmth: 0.5 });
const vivid = preset(3, 'Vivid', '선명하게', { contrast: 1.15, saturation: 1.4 });
const bright = preset(4, 'Bright', '화사하게', {
  brightness: 0.08,
  contrast: 0.95,
  saturation: 1.08,
});

export const STARTER_PRESETS: Preset[] = [
  warm,
  preset(2, 'Cool', '시원하게', { contrast: 1.05, warmth: -0.5 }),
  vivid,
  bright,
  preset(5, 'Mono', '흑백', { contrast: 1.15, saturation: 0 }),
  preset(6, 'Brisk', '경쾌하게', { speed: 1.5, contrast: 1.08, saturation: 1.25 }),
  preset(7, 'Time-lapse', '타임랩스', { speed: 2, contrast: 1.1, saturation: 1.15, warmth: -0.2 }),
  preset(8, 'Dreamy', '몽환적으로', {
    speed: 0.5,
    brightness: 0.05,
    contrast: 0.85,
    saturation: 0.85,
    warmth: 0.25,
  }),
];

export const STARTER_RECIPES: Recipe[] = [
  {
    id: starterId(101),
    name: 'Unboxing',
    nameKo: '언박싱',
    presetId: bright.id,
    slots: [
      slot('The parcel', '택배 도착', 3),
      slot('Opening it', '상자 열기', 6),
      slot('Close-up', '가까이 보기', 6),
      slot('First impression', '첫인상', 5),
    ],
  },
  {
    id: starterId(102),
    name: 'Before and after',
    nameKo: '비포 애프터',
    presetId: null,
    slots: [
      slot('Before', '사용 전', 4),
      slot('Using it', '사용하는 모습', 7),
      slot('After', '사용 후', 4),
    ],
  },
  {
    id: starterId(103),
    name: 'Outfit of the day',
    nameKo: '오늘의 코디',
    presetId: vivid.id,
    slots: [
      slot('Full look', '전신 룩', 4),
      slot('Details', '디테일', 6),
      slot('On the move', '움직이는 모습', 5),
    ],
  },
  {
    id: starterId(104),
    name: 'Honest review',
    nameKo: '솔직 리뷰',
    presetId: warm.id,
    slots: [
      slot('What it is', '제품 소개', 4),
      slot('What I like', '좋은 점', 10),
      slot('What could be better', '아쉬운 점', 8),
      slot('Verdict', '한 줄 평', 5),
    ],
  },
];
