import { type Access, api, type Endpoint, refusalSchema } from '@bogosa/contract';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { Schema, SchemaDescription } from 'yup';

const PARAMETER = /:(\w+)/g;
const BEARER = { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' };
const FILE_FORM = {
  type: 'object',
  properties: { file: { type: 'string', contentMediaType: 'application/octet-stream' } },
  required: ['file'],
};

const WHO_MAY_CALL: Record<Access, { description: string; security: object[] }> = {
  public: { description: 'Needs no token.', security: [] },
  visitor: {
    description: 'For members, and without a token for visitors.',
    security: [{ member: [] }, {}],
  },
  member: { description: 'For members.', security: [{ member: [] }] },
  creator: { description: 'For creators.', security: [{ member: [] }] },
  seller: { description: 'For sellers.', security: [{ member: [] }] },
  payee: { description: 'For creators and sellers.', security: [{ member: [] }] },
  operator: { description: 'For operators.', security: [{ operator: [] }] },
};

/** A mixed value is any of the kinds that its schema names, or else anything. */
function mixed({ meta }: SchemaDescription): object {
  const kinds: Schema[] | undefined = meta?.anyOf;
  return { anyOf: kinds?.map((kind) => convertSchema(kind)) };
}

// The library lays these over its own converters, though its type asks for them all.
const CONVERSION = { converters: { mixed } } as unknown as Parameters<typeof convertSchema>[1];

function json(schema: Schema): object {
  return { 'application/json': { schema: convertSchema(schema, CONVERSION) } };
}

function parametersOf({ path, query, idempotencyKey }: Endpoint): object[] {
  const inPath = [...path.matchAll(PARAMETER)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string', format: 'uuid' },
  }));
  const { properties = {}, required = [] } = query ? convertSchema(query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  const keyHeader = {
    name: 'Idempotency-Key',
    in: 'header',
    required: idempotencyKey === 'required',
    schema: { type: 'string' },
  };
  return [...inPath, ...inQuery, ...(idempotencyKey ? [keyHeader] : [])];
}

function requestBodyOf({ body, consumes }: Endpoint): object | undefined {
  if (consumes) return { required: true, content: { [consumes]: { schema: FILE_FORM } } };
  return body && { required: true, content: json(body) };
}

function successOf(endpoint: Endpoint): object {
  const { response, produces } = endpoint;
  const status = endpoint.status ?? 200;
  if (status === 303) return { 303: { description: 'Go on to the Location' } };
  if (produces) return { [status]: { description: 'The file', content: { [produces]: {} } } };
  if (response) return { [status]: { description: 'Success', content: json(response) } };
  return { 204: { description: 'Done' } };
}

function operationOf(operationId: string, endpoint: Endpoint): object {
  return {
    operationId,
    summary: endpoint.summary,
    ...WHO_MAY_CALL[endpoint.access],
    parameters: parametersOf(endpoint),
    requestBody: requestBodyOf(endpoint),
    responses: { ...successOf(endpoint), '4XX': { $ref: '#/components/responses/Refusal' } },
  };
}

/** Describes every call of the contract, from the schemas that the server validates with. */
export function openApiDocument(version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(api)) {
    const operations = (paths[endpoint.path.replace(PARAMETER, '{$1}')] ??= {});
    operations[endpoint.method] = operationOf(name, endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Bogosa', version },
    paths,
    components: {
      securitySchemes: { member: BEARER, operator: BEARER },
      responses: {
        Refusal: {
          description: "A refusal, with a message in the request's Accept-Language",
          content: json(refusalSchema),
        },
      },
    },
  };
}
