import { api, type Endpoint, limits } from '@bogosa/contract';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, it } from 'vitest';

import { openApiDocument } from '../openapi';

const document = JSON.parse(JSON.stringify(openApiDocument('1.0.0')));

it('is a valid OpenAPI document', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

it('describes every route, each at an address of its own', () => {
  for (const [name, { path, method }] of Object.entries<Endpoint>(api)) {
    expect(document.paths[path.replace(/:(\w+)/g, '{$1}')][method].operationId).toBe(name);
  }
});

it("carries a call's access, headers, limits and answer", () => {
  const { security, parameters, requestBody, responses } = document.paths['/orders'].post;
  expect(security).toEqual([{ member: [] }]);
  expect(parameters).toMatchObject([{ name: 'Idempotency-Key', in: 'header', required: true }]);
  expect(requestBody.content['application/json'].schema.properties.items).toMatchObject({
    maxItems: limits.checkout.lines,
    items: { properties: { qty: { type: 'integer', minimum: 1, maximum: limits.checkout.qty } } },
  });
  expect(responses['201'].content['application/json'].schema.required).toContain('checkoutId');
});

it('describes all three kinds of search result', () => {
  const { schema } = document.paths['/search'].get.responses['200'].content['application/json'];
  expect(schema.properties.items.items.anyOf).toMatchObject([
    { title: 'Video', required: expect.arrayContaining(['caption']) },
    { title: 'Product', required: expect.arrayContaining(['priceKrw']) },
    { title: 'Creator', required: expect.arrayContaining(['handle']) },
  ]);
});
