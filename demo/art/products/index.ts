import { place, shadow, type Svg } from '../svg';
import { beauty } from './beauty';
import { home } from './home';
import { kitchen } from './kitchen';
import { style } from './style';

/** Every product is drawn in a square of this size, standing on the line y = BASELINE. */
export const PRODUCT_SIZE = 400;
export const BASELINE = 380;

const drawings = { ...beauty, ...kitchen, ...home, ...style };

export function productArt(slug: string): Svg {
  const parts = drawings[slug];
  if (!parts) throw new Error(`No drawing for the product "${slug}".`);
  return parts.join('');
}

export const productShadow = (x: number, y: number, scale: number): Svg =>
  shadow(x, y - 2, 175 * scale);

/** The product and its shadow, with the middle of its base at (x, y). */
export const standing = (slug: string, x: number, y: number, scale: number): Svg =>
  productShadow(x, y, scale) +
  place(productArt(slug), x - (PRODUCT_SIZE / 2) * scale, y - BASELINE * scale, scale);
