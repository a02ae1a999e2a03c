import fc from 'fast-check';
import { ROUTES } from './index.js';
import type { RouteRequest } from './route.js';
import { OWNER_HOME } from './scenario.js';

export const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 1);
/** How many of `OTHER_VALUES` each input gets, besides all of `BASIC_VALUES`. */
export const FUZZ_SAMPLE_SIZE = Number(process.env.FUZZ_SAMPLE_SIZE ?? 3);

const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const BASIC_VALUES = [null, 'nul\0byte', 1e300, { key: 'value' }];
const OTHER_VALUES = [
  ...[undefined, true, [], [[]], [null], ['a', 'b'], {}],
  ...[{ toString: null, valueOf: null }, { constructor: 1 }, { length: 2 ** 32 }],
  ...[0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 53, Number.MIN_VALUE, 'NaN', 'Infinity', '1e999', '0x10', '５'],
  ...['', ' ', '\0', '\ud800', '\u0301', '\u202e', '%', '\\', "'", '__proto__', '<script>', '🎱🎱🎱'],
  // U+FDFA expands to 18 characters under compatibility normalisation.
  ...['\ufdfa'.repeat(40), 'x'.repeat(5000)],
  ...[UNKNOWN_ID, UNKNOWN_ID.slice(1), `${UNKNOWN_ID}.jpg`, 'A'.repeat(251), 'name@example.com'],
  ...['1000-01-01', '2999-12-31', '2023-02-30', '1000-01-01T00:00+14:00', '2999-12-31T24:00-14:59'],
];

const MALFORMED_PATH_PARAMS = ['x', '%00', '%ff', '..%2F..', '__proto__', UNKNOWN_ID];

const createJsonBlob = (text: string) => new Blob([text], { type: 'application/json' });
const NESTING_DEPTH = 20_000;
const MALFORMED_HTTP_BODIES = {
  missing: undefined,
  array: [],
  truncated: createJsonBlob('{"email":"name@example.com",'),
  oversized: { text: 'x'.repeat(110_000) },
  'deeply nested': createJsonBlob(`{"text":${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}}`),
};
const MALFORMED_SOCKET_PAYLOADS = { null: null, array: [], string: 'text', number: 1, binary: Buffer.of(0) };

/** One change to a valid request. */
export interface Mutation {
  label: string;
  apply: (request: RouteRequest) => RouteRequest;
}

/** A body field or a query parameter, with its JSON Schema if the API docs have one. */
export interface Input {
  location: 'body' | 'query';
  name: string;
  schema: Record<string, any>;
}

export function listInputs(apiDocs, routeName: string, validRequest: RouteRequest): Input[] {
  const [method, path] = routeName.split(' ');
  const operation = apiDocs.paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
  if (!operation) {
    const names = method === 'GET' ? ['cursor', 'limit'] : Object.keys(validRequest.body ?? {});
    return names.map((name) => ({ location: method === 'GET' ? 'query' : 'body', name, schema: {} }));
  }
  const bodySchemaName = operation.requestBody?.content['application/json']?.schema.$ref.split('/').at(-1);
  const bodyFields = Object.entries(apiDocs.components.schemas[bodySchemaName]?.properties ?? {});
  const queryParameters = operation.parameters.filter((parameter) => parameter.in === 'query');
  return [
    ...bodyFields.map(([name, schema]) => ({ location: 'body', name, schema })),
    ...queryParameters.map(({ name, schema }) => ({ location: 'query', name, schema })),
  ];
}

export function setInput(request: RouteRequest, { location, name }: Input, value: unknown): RouteRequest {
  // `lat` and `lon` are refused unless both are present.
  const origin = name === 'lat' || name === 'lon' ? { lat: 0, lon: 0 } : {};
  return { ...request, [location]: { ...origin, ...(request[location] as object), [name]: value } };
}

/** `value` itself, and `value` in each position that `schema` nests: list items and object properties. */
function nestValue(value: unknown, schema: Input['schema']): unknown[] {
  if (schema.items) return [value, [value]];
  if (!schema.properties) return [value];
  const [propertySchema] = Object.values(schema.properties);
  const objects = nestValue(value, propertySchema).map((nested) =>
    Object.fromEntries(Object.keys(schema.properties).map((key) => [key, nested])),
  );
  return [value, ...objects];
}

function listInputMutations(inputs: Input[], routeIndex: number): Mutation[] {
  const size = Math.min(FUZZ_SAMPLE_SIZE, OTHER_VALUES.length);
  const samples = fc.sample(fc.subarray(OTHER_VALUES, { minLength: size, maxLength: size }), {
    seed: FUZZ_SEED * 1000 + routeIndex,
    numRuns: inputs.length,
    unbiased: true,
  });
  return inputs.flatMap((input, index) =>
    [...BASIC_VALUES, ...samples[index]]
      .flatMap((value) => nestValue(value, input.schema))
      .map((value) => ({
        label: `${input.location}.${input.name} = ${JSON.stringify(value)?.slice(0, 80)}`,
        apply: (request) => setInput(request, input, value),
      })),
  );
}

function listPathMutations({ params }: RouteRequest): Mutation[] {
  return params.flatMap((_, index) =>
    MALFORMED_PATH_PARAMS.map((value) => ({
      label: `path parameter ${index} = ${value}`,
      apply: (request) => ({ ...request, params: request.params.with(index, value) }),
    })),
  );
}

function listBodyMutations(routeName: string, { body }: RouteRequest): Mutation[] {
  if (!body) return [];
  const bodies = routeName.startsWith('SOCKET') ? MALFORMED_SOCKET_PAYLOADS : MALFORMED_HTTP_BODIES;
  return Object.entries(bodies).map(([description, malformedBody]) => ({
    label: `${description} body`,
    apply: (request) => ({ ...request, body: malformedBody }),
  }));
}

const ADD_ORIGIN: Mutation = {
  label: 'valid request with lat and lon',
  apply: (request) => ({ ...request, query: { ...request.query, ...OWNER_HOME } }),
};

export function listMutations(apiDocs, routeName: string, validRequest: RouteRequest): Mutation[] {
  const routeIndex = Object.keys(ROUTES).indexOf(routeName);
  return [
    ...listPathMutations(validRequest),
    ...listInputMutations(listInputs(apiDocs, routeName, validRequest), routeIndex),
    ...listBodyMutations(routeName, validRequest),
    ADD_ORIGIN,
  ];
}
