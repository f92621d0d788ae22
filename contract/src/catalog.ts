import * as yup from 'yup';

import { userSummarySchema } from './accounts';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, id, integer, list, shown, text, withoutRepeats } from './fields';
import { limits } from './limits';
import { preferenceItemIdsField } from './preferences';

export const PRODUCT_STATUSES = ['active', 'soldout', 'hidden'] as const;
export type ProductStatus = (typeof PRODUCT_STATUSES)[number];

/** What a chip or a tile shows of a product. */
export const productSummarySchema = yup.object({
  id: shown.id,
  title: shown.text,
  priceKrw: shown.integer,
  stock: shown.integer,
  status: choice(PRODUCT_STATUSES).required(),
  imageUrl: shown.text.nullable(),
});
export type ProductSummary = yup.InferType<typeof productSummarySchema>;

export const productSchema = productSummarySchema.shape({
  sellerId: shown.id,
  seller: userSummarySchema.shape({ shopName: shown.text }),
  description: shown.text,
  images: shown.list(shown.text),
  imageIds: shown.list(shown.id),
  options: shown.list(shown.text),
  preferenceItemIds: shown.list(shown.integer),
  createdAt: shown.time,
});
export type Product = yup.InferType<typeof productSchema>;

const { product } = limits;
export const priceField = integer(product.minPriceKrw, product.maxPriceKrw);
export const stockField = integer(0, product.stock);
export const optionField = text(product.option);

export const newProductSchema = yup.object({
  title: text(product.title).required(),
  description: text(product.description).defined(),
  priceKrw: priceField.required(),
  stock: stockField.required(),
  imageIds: list(id().required(), product.images).transform(withoutRepeats).required(),
  options: list(optionField.required(), product.options).required(),
  preferenceItemIds: preferenceItemIdsField.required(),
});
export type NewProduct = yup.InferType<typeof newProductSchema>;

const productEditSchema = newProductSchema.partial().shape({
  title: text(product.title).notOneOf([''], { en: 'Enter a title', ko: '상품명을 입력해 주세요' }),
  stockSeen: integer(0, Number.MAX_SAFE_INTEGER).when('stock', ([stock], field) =>
    stock === undefined ? field : field.required(),
  ),
});
export type ProductEdit = yup.InferType<typeof productEditSchema>;

export const catalogCalls = {
  listProducts: endpoint({
    summary: 'List products, newest first, by words in the title or by seller',
    method: 'get',
    path: '/products',
    access: 'member',
    query: pageQuery.shape({ q: text(limits.search.query), sellerId: id() }),
    response: page(productSchema),
  }),
  createProduct: endpoint({
    summary: 'List a product for sale',
    method: 'post',
    path: '/products',
    access: 'seller',
    idempotencyKey: 'optional',
    body: newProductSchema,
    response: productSchema,
    status: 201,
  }),
  getProduct: endpoint({
    summary: 'Read a product',
    method: 'get',
    path: '/products/:id',
    access: 'member',
    response: productSchema,
  }),
  updateProduct: endpoint({
    summary: 'Edit your product. 409 `stock_changed` if the stock is no longer `stockSeen`',
    method: 'patch',
    path: '/products/:id',
    access: 'seller',
    body: productEditSchema,
    response: productSchema,
  }),
  deleteProduct: endpoint({
    summary: 'Withdraw your product; its orders carry on',
    method: 'delete',
    path: '/products/:id',
    access: 'seller',
  }),
};
