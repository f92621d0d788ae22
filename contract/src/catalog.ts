import * as yup from 'yup';

import { userSummarySchema } from './accounts';
import { businessSchema } from './business';
import { endpoint, pageQuery } from './endpoint';
import { choice, id, integer, list, shown, text, withoutRepeats } from './fields';
import { limits } from './limits';
import { preferenceItemIdsField } from './preferences';
import { searchPageOf } from './readings';

export const PRODUCT_STATUSES = ['active', 'soldout', 'hidden'] as const;
export type ProductStatus = (typeof PRODUCT_STATUSES)[number];

/** Most sold, most earned by a sale, most in stock, and by the shop's name. */
export const PRODUCT_SORTS = ['sold', 'earning', 'stock', 'shop'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

/** What a chip or a tile shows of a product. */
export const productSummarySchema = yup.object({
  id: shown.id,
  title: shown.text,
  /** The lowest price on sale. */
  priceKrw: shown.integer,
  /** Other options cost more. */
  hasPriceRange: shown.flag,
  /** The sum over its options. */
  stock: shown.integer,
  status: choice(PRODUCT_STATUSES).required(),
  imageUrl: shown.text.nullable(),
});
export type ProductSummary = yup.InferType<typeof productSummarySchema>;

const variantSchema = yup.object({
  option: shown.text,
  priceKrw: shown.integer,
  stock: shown.integer,
});
export type Variant = yup.InferType<typeof variantSchema>;

/** A product with all that it takes to tell whether a line can be bought. */
export const offeringSchema = productSummarySchema.shape({
  options: shown.list(shown.text),
  /** One for each option, or none if the options share the product's price and stock. */
  variants: shown.list(variantSchema),
});
export type Offering = yup.InferType<typeof offeringSchema>;

export const productSchema = offeringSchema.shape({
  sellerId: shown.id,
  seller: userSummarySchema.shape({ shopName: shown.text, business: businessSchema.nullable() }),
  description: shown.text,
  /** What each part of its options is, such as colour and size, if its seller has said. */
  optionLabels: shown.list(shown.text),
  images: shown.list(shown.text),
  imageIds: shown.list(shown.id),
  preferenceItemIds: shown.list(shown.integer),
  /** Units paid for, less those cancelled or refunded. */
  soldCount: shown.integer,
  /** For its seller only: units that unpaid checkouts hold. `option` is null where options share. */
  held: yup.array(
    yup.object({
      option: shown.text.nullable(),
      units: shown.integer,
      isMarkedSoldOut: shown.flag,
    }),
  ),
  createdAt: shown.time,
});
export type Product = yup.InferType<typeof productSchema>;

const { product } = limits;
export const priceField = integer(product.minPriceKrw, product.maxPriceKrw);
export const stockField = integer(0, product.stock);
export const optionField = text(product.option);
export const optionLabelField = text(product.optionLabel).defined();
const optionsField = list(optionField.required(), product.options);
const stockSeenField = integer(0, Number.MAX_SAFE_INTEGER);

function variantsField<Entry extends { option: string }>(
  entry: yup.ISchema<Entry>,
): yup.ArraySchema<Entry[] | undefined, yup.AnyObject> {
  return list(entry, product.options).test(
    'distinct',
    { en: 'Give each option a different name', ko: '옵션 이름이 서로 달라야 해요' },
    (entries) => !entries || new Set(entries.map((each) => each?.option)).size === entries.length,
  );
}

function unlessVariants<Field extends yup.Schema>(field: Field): Field {
  return field.when('variants', ([variants]: (unknown[] | undefined)[]) =>
    variants?.length ? field : (field.required() as Field),
  );
}

const detailsSchema = yup.object({
  title: text(product.title).required(),
  description: text(product.description).defined(),
  imageIds: list(id().required(), product.images).transform(withoutRepeats).required(),
  preferenceItemIds: preferenceItemIdsField.required(),
  optionLabels: list(optionLabelField, product.optionLabels),
});

/** `variants`, unless it is empty, stands in place of `options`, `priceKrw` and `stock`. */
export const newProductSchema = detailsSchema.shape({
  priceKrw: unlessVariants(priceField),
  stock: unlessVariants(stockField),
  options: unlessVariants(optionsField),
  variants: variantsField(
    yup.object({
      option: optionField.required(),
      priceKrw: priceField.required(),
      stock: stockField.required(),
    }),
  ),
});
export type NewProduct = yup.InferType<typeof newProductSchema>;

/** An option that the product has already keeps the price or stock that its entry leaves out. */
const variantEditSchema = yup.object({
  option: optionField.required(),
  /** Carries that option's stock and holds over to the new name. */
  renamedFrom: optionField,
  priceKrw: priceField,
  stock: stockField,
  stockSeen: stockSeenField,
});
export type VariantEdit = yup.InferType<typeof variantEditSchema>;

const productEditSchema = detailsSchema.partial().shape({
  title: text(product.title).notOneOf([''], { en: 'Enter a title', ko: '상품명을 입력해 주세요' }),
  priceKrw: priceField,
  stock: stockField,
  stockSeen: stockSeenField.when('stock', ([stock], field) =>
    stock === undefined ? field : field.required(),
  ),
  options: optionsField,
  /** The whole list. An empty one makes the options share `priceKrw` and `stock`. */
  variants: variantsField(variantEditSchema),
  /** Guards against dropping an option that was added meanwhile. */
  optionsSeen: optionsField,
});
export type ProductEdit = yup.InferType<typeof productEditSchema>;

export const catalogCalls = {
  listProducts: endpoint({
    summary:
      "List products by words of their title or shop's name, or by seller; newest first unless sorted",
    method: 'get',
    path: '/products',
    access: 'visitor',
    query: pageQuery.shape({
      q: text(limits.search.query),
      sellerId: id(),
      sort: choice(PRODUCT_SORTS),
    }),
    response: searchPageOf(productSchema),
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
    access: 'visitor',
    response: productSchema,
  }),
  updateProduct: endpoint({
    summary:
      'Edit your product. 409 `stock_changed` if a stock is no longer its `stockSeen`. A stock set to 0 stays there when orders are cancelled',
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
