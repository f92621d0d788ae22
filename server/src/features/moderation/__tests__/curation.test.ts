import { api, NEUTRAL_PRESET } from '@bogosa/contract';
import { afterAll, expect, it } from 'vitest';

import { createOperator, listProduct, openShop, publishVideo } from '../../../../testing';

const shop = await openShop();
afterAll(() => shop.close());
const operator = await createOperator(shop);
const creator = await shop.creator('hana');

const LOOK = { name: 'Dusk', nameKo: '노을', params: NEUTRAL_PRESET };
const slot = (durationSec) => ({ label: 'Open it', labelKo: '개봉', durationSec });
const HAUL = { name: 'Haul', nameKo: '하울', slots: [slot(5)] };
const editing = ({ id }, body) => ({ params: { id }, body });
const namesIn = async (client, list) => (await client.call(list)).items.map(({ name }) => name);
const editItem = (body) => operator.send(api.editPreferenceItem, { body });

it.each([
  ['preset', LOOK, api.createPreset, api.editPreset, api.listPresets, api.reviewPresets],
  ['recipe', HAUL, api.createRecipe, api.editRecipe, api.listRecipes, api.reviewRecipes],
])('makes a %s once, and retires it', async (_kind, body, create, edit, offered, all) => {
  const before = await namesIn(operator, all);
  const send = (name) => operator.call(create, { body: { ...body, name }, idempotencyKey: 'k' });
  await Promise.all([send('Frist'), send('Frist')]);
  const made = await send('First');
  expect(await namesIn(creator, offered)).toEqual([...before, 'First']);

  await operator.call(edit, editing(made, { active: false }));
  expect(await namesIn(creator, offered)).toEqual(before);
  expect(await namesIn(operator, all)).toEqual([...before, 'First']);
  await operator.call(edit, editing(made, { active: true }));
  expect(await namesIn(creator, offered)).toContain('First');
});

it('changes only the fields that an edit names', async () => {
  await editItem({ id: 30, active: false });
  const item = await (await editItem({ id: 30, emoji: '🫧' })).json();
  expect(item).toMatchObject({ label: 'Stationery', emoji: '🫧', active: false });

  const preset = await operator.call(api.createPreset, { body: LOOK });
  await operator.call(api.editPreset, editing(preset, { params: { speed: 2 } }));
  expect(await operator.call(api.editPreset, editing(preset, { params: { warmth: 1 } }))).toEqual({
    ...preset,
    params: { ...NEUTRAL_PRESET, speed: 2, warmth: 1 },
  });
  const recipe = await operator.call(api.createRecipe, { body: { ...HAUL, presetId: preset.id } });
  expect(await operator.call(api.editRecipe, editing(recipe, { name: 'Big' }))).toEqual({
    ...recipe,
    name: 'Big',
  });
});

it('refuses a recipe that no video could follow', async () => {
  const slots = [slot(100), slot(97)];
  const recipe = await operator.call(api.createRecipe, { body: HAUL });
  for (const refusal of [
    await operator.refusal(api.createRecipe, { body: { ...HAUL, slots } }),
    await operator.refusal(api.editRecipe, editing(recipe, { slots })),
  ]) {
    expect(refusal.message).toBe('A video must last 3 to 180 seconds; this one lasts 197');
  }
});

it('names what each logged action was about', async () => {
  const product = await listProduct(await shop.seller(), { title: 'Mug' });
  const video = await publishVideo(shop, creator, { caption: 'Morning' });
  const comment = await creator.call(api.postComment, { body: { videoId: video.id, text: 'Hi' } });
  await editItem({ id: 2, emoji: '💋' });
  await operator.call(api.takeDownProduct, { params: { id: product.id } });
  await operator.call(api.takeDownComment, { params: { id: comment.id } });
  await operator.call(api.takeDownVideo, { params: { id: video.id } });
  expect((await operator.call(api.listOperatorActions)).items.slice(0, 4)).toMatchObject([
    { memberHandle: 'hana' },
    { targetName: null, memberHandle: 'hana' },
    { targetName: 'Mug', memberHandle: product.seller.handle },
    { targetName: 'Makeup', memberHandle: null },
  ]);
});

it('keeps 3 preference items active, even when all are switched off at once', async () => {
  const { items } = await shop.nobody.call(api.listPreferenceItems);
  const replies = await Promise.all(items.map(({ id }) => editItem({ id, active: false })));
  expect(replies.filter(({ status }) => status === 409)).toHaveLength(3);
  const after = await shop.nobody.call(api.listPreferenceItems);
  expect(after.items.filter(({ active }) => active)).toHaveLength(3);
});
