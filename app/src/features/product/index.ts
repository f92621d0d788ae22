import type { Feature } from '@/navigation';
import { ProductScreen } from './screens/ProductScreen';

export const productFeature: Feature = { screens: { Product: ProductScreen } };
