import type { Stage } from '../stage';
import { press, type, view, type View } from './view';

export function findingViews({ shopper, newShopper, creator, products }: Stage): View[] {
  return [
    view('search-reinterpreted', shopper, 'search', type('tnqnszmfla', 'searchbox'), (page) =>
      page.getByText(/‘수분크림’|“수분크림”/).waitFor(),
    ),
    view('library-liked', shopper, 'library'),
    view('library-saved', shopper, 'library?shelf=saved'),
    view('library-viewed', shopper, 'library?shelf=viewed'),
    view('library-empty', newShopper, 'library?shelf=saved'),
    view('dead-tags-notice', creator, 'studio'),
    view('dead-tags', creator, 'studio', press(/^(Review|확인)$/)),
    view('follows', shopper, `members/${creator.id}/follows`),
    {
      ...view('product-for-creator', creator, `products/${products.cream.id}`),
      scroll: (page) =>
        page
          .getByText(/^(Make a video|이 상품으로)/)
          .evaluate((row) => row.scrollIntoView({ block: 'center' })),
    },
  ];
}
