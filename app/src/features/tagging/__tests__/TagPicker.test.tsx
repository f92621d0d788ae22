import { api, type ProductSummary } from '@bogosa/contract';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { aPage, aProduct, fakeServer, press, renderScreen, typeInto } from '@testing';
import { TagPicker } from '..';

const products = ['Cream', 'Toner', 'Serum', 'Mask', 'Balm', 'Oil'].map((title) =>
  aProduct({ title }),
);

function Tags() {
  const [tags, setTags] = useState<ProductSummary[]>([]);
  return <TagPicker value={tags} onChange={setTags} />;
}

beforeEach(async () => {
  fakeServer.on(api.listProducts, ({ query }) =>
    aPage(products.filter(({ title }) => title.includes(String(query.q ?? '')))),
  );
  await renderScreen(Tags);
  await press('Tag products');
});

test('a searched product is tagged with what one sale earns, and can be taken off', async () => {
  await typeInto('Search products', 'Lamp');
  await screen.findByText('No products found');
  await typeInto('Search products', ' Toner ');
  await press(/Toner/, 'checkbox');
  await press('Done');
  expect(screen.getByText('You earn ₩999 a sale')).toBeVisible();

  await press('Remove Toner');
  expect(screen.getByText('0/5')).toBeVisible();
});

test('a sixth tag is blocked with a message, until one is taken off', async () => {
  for (const { title } of products) await press(new RegExp(title), 'checkbox');
  expect(screen.getByText('You can tag up to 5 products')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: /Oil/ })).not.toBeChecked();

  await press(/Cream/, 'checkbox');
  await press(/Oil/, 'checkbox');
  expect(screen.queryByText('You can tag up to 5 products')).toBeNull();
  expect(screen.getByText('5 of 5 tagged')).toBeVisible();
});

test('each product shows its shop, sales and stock, and the server sorts by them', async () => {
  expect(await screen.findAllByText('Dewy Lab · 0 sold · 10 in stock')).toHaveLength(6);
  const best = aProduct({ title: 'Knit', soldCount: 1200, hasPriceRange: true });
  fakeServer.on(api.listProducts, ({ query }) => aPage(query.sort === 'sold' ? [best] : []));
  await press('Sold', 'radio');
  await screen.findByText('Dewy Lab · 1,200 sold · 10 in stock');
  expect(screen.getByText('You earn from ₩999 a sale')).toBeVisible();
});
