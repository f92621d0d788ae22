import { randomUUID } from 'node:crypto';

const WRONG_ANYWHERE = [
  undefined,
  null,
  true,
  -1,
  1.5,
  1e308,
  2 ** 53,
  '',
  'x',
  [],
  [[]],
  {},
  { constructor: 1 },
];
const AWKWARD_TEXT = [
  'a\0b',
  '\ud800',
  '\u200b',
  `'"\\%_{}$1<b>`,
  '__proto__',
  '9'.repeat(30),
  randomUUID(),
];

const boundsOf = (schema) => Object.assign({}, ...schema.tests.map((test) => test.params));

/** Values to try in place of a valid one: wrong ones, awkward ones, and those at and past its limits. */
function valuesFor(schema, valid) {
  const { min, max } = boundsOf(schema);
  const limits = {
    string: () => [...AWKWARD_TEXT, ...(max ? ['😀'.repeat(max), 'a'.repeat(max + 1)] : [])],
    number: () => [0, min, min - 1, max, max + 1].filter(Number.isFinite),
    array: () =>
      max ? [max, max + 1].map((length) => Array(length).fill(valid?.[0] ?? randomUUID())) : [],
  };
  return [...WRONG_ANYWHERE, ...(limits[schema.type]?.() ?? [])];
}

function partsOf(schema, valid) {
  if (schema.type === 'array') return valid?.length ? [[0, schema.innerType]] : [];
  if (schema.fields) return valid ? Object.entries(schema.fields) : [];
  // An event is checked on its own, after its batch's schema.
  const unchecked = schema.type === 'mixed' && valid ? Object.keys(valid) : [];
  return unchecked.map((key) => [key, { type: 'string', tests: [] }]);
}

/** Copies of a valid input, each with one part replaced. `schema` is yup's description of it. */
export function mutationsOf(schema, valid) {
  return partsOf(schema, valid).flatMap(([key, part]) =>
    [...valuesFor(part, valid[key]), ...mutationsOf(part, valid[key])].map((value) =>
      Object.assign(Array.isArray(valid) ? [...valid] : { ...valid }, { [key]: value }),
    ),
  );
}
