import { limits, type PreferenceItem } from '@bogosa/contract';
import { eq } from 'drizzle-orm';

import { type Db, lockByName, type Tx } from '../../platform/db';
import { notFound, Refusal } from '../../platform/refusal';
import { preferenceItems } from './tables';

type Item = [emoji: string, label: string, labelKo: string];

// An item's id is its place in this list, and members' weights refer to it: never reorder.
const CATEGORIES: [category: string, categoryKo: string, items: Item[]][] = [
  [
    'Beauty',
    '뷰티',
    [
      ['🧴', 'Skincare', '스킨케어'],
      ['💄', 'Makeup', '메이크업'],
      ['💇', 'Hair care', '헤어케어'],
      ['🌸', 'Fragrance', '향수'],
      ['🛁', 'Body care', '바디케어'],
    ],
  ],
  [
    'Fashion',
    '패션',
    [
      ['👕', 'Casual wear', '캐주얼'],
      ['🧢', 'Streetwear', '스트리트'],
      ['👔', 'Office wear', '오피스룩'],
      ['👟', 'Shoes', '신발'],
      ['👜', 'Bags', '가방'],
      ['💍', 'Accessories', '액세서리'],
    ],
  ],
  [
    'Food',
    '푸드',
    [
      ['🍪', 'Snacks', '간식'],
      ['☕', 'Coffee and tea', '커피·차'],
      ['🍲', 'Home cooking', '집밥'],
      ['🥗', 'Health food', '건강식품'],
      ['🍰', 'Desserts', '디저트'],
    ],
  ],
  [
    'Home',
    '홈·리빙',
    [
      ['🍳', 'Kitchenware', '주방용품'],
      ['🛋️', 'Interior', '인테리어'],
      ['🧺', 'Cleaning and storage', '청소·수납'],
      ['🌿', 'Plants', '식물'],
      ['🛏️', 'Bedding', '침구'],
    ],
  ],
  [
    'Tech',
    '디지털',
    [
      ['🎧', 'Audio', '음향기기'],
      ['📱', 'Phone accessories', '폰 액세서리'],
      ['🎮', 'Gaming', '게임'],
      ['📷', 'Cameras', '카메라'],
      ['🔌', 'Small appliances', '소형가전'],
    ],
  ],
  [
    'Leisure',
    '취미·레저',
    [
      ['⛺', 'Camping', '캠핑'],
      ['🏋️', 'Fitness', '운동'],
      ['🧳', 'Travel', '여행'],
      ['✏️', 'Stationery', '문구'],
    ],
  ],
  [
    'Lifestyle',
    '라이프스타일',
    [
      ['🐾', 'Pets', '반려동물'],
      ['🧸', 'Baby and kids', '유아동'],
      ['♻️', 'Eco-friendly', '친환경'],
      ['🏷️', 'Good value', '가성비'],
    ],
  ],
];

/** Adds the items that are missing, and leaves an operator's edits alone. */
export async function seedPreferenceItems(db: Db): Promise<void> {
  const rows = CATEGORIES.flatMap(([category, categoryKo, items]) =>
    items.map(([emoji, label, labelKo]) => ({ category, categoryKo, emoji, label, labelKo })),
  ).map((item, place) => ({ ...item, id: place + 1 }));
  await db.insert(preferenceItems).values(rows).onConflictDoNothing();
}

export function listPreferenceItems(db: Db): Promise<PreferenceItem[]> {
  return db.select().from(preferenceItems).orderBy(preferenceItems.id);
}

/** Refuses to leave fewer active items than a newcomer has to pick. */
export async function updatePreferenceItem(
  tx: Tx,
  changes: Pick<PreferenceItem, 'id'> & Partial<PreferenceItem>,
): Promise<PreferenceItem> {
  await lockByName(tx, 'preference items');
  const [item] = await tx
    .update(preferenceItems)
    .set(changes)
    .where(eq(preferenceItems.id, changes.id))
    .returning();
  if (!item) throw notFound();
  const { minChosen } = limits.preferences;
  const active = await tx.$count(preferenceItems, eq(preferenceItems.active, true));
  if (changes.active === false && active < minChosen) {
    throw new Refusal(409, 'too_few_items', {
      en: `Keep at least ${minChosen} items active, since a new member must pick ${minChosen}`,
      ko: `새 회원이 ${minChosen}개를 골라야 해서, 사용하는 항목이 ${minChosen}개는 있어야 해요`,
    });
  }
  return item;
}
