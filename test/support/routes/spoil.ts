import { Verbatim } from './send';

const NUMBERS = [0, -1, 0.5, 1e-7, 5e-324, 2 ** 31, 1e12, 1e18, 2 ** 53, 1.7e308, -1.7e308];
const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'x\udc00',
  '𠮷'.repeat(15),
  '鈴'.repeat(1500),
  "'; --",
  '%_\\',
  '{"a",}',
  '1,,2',
];
const NAMES = ['constructor', '__proto__', 'toString', 'hasOwnProperty', 'macd.constructor', 'NaN', 'Infinity', 'null'];
const DAYS = ['0000-01-01', '0001-01-01', '1900-01-01', '1969-12-31', '2026-02-30', '2199-12-31', '9999-12-31'];
const DATES = DAYS.flatMap((day) => [day, `${day}T00:00:00+23:59`, `${day}T23:59:59.999999999-23:59`]);
const SHAPES = [
  undefined,
  null,
  true,
  [],
  [[]],
  [null],
  {},
  { constructor: 1, toString: 1 },
  JSON.parse('{"__proto__":{"length":1}}'),
];
export const ODD_VALUES = [...NUMBERS, ...TEXTS, ...NAMES, ...DATES, ...SHAPES];

export const nested = (open, close) => new Verbatim(`${open.repeat(20_000)}1${close.repeat(20_000)}`);
const ODD_JSON = [
  nested('[', ']'),
  nested('{"a":', '}'),
  ...['1e999', '-0', '{"a":', "'", '\0'].map((text) => new Verbatim(text)),
];

const BROKEN_ESCAPES = ['%', '%E0%A4', '%ED%A0%80', '%C0%80'].map((text) => new Verbatim(text));
const IN_ADDRESS = [...NUMBERS, ...TEXTS.filter((text) => text.isWellFormed()), ...NAMES, ...DATES, ...BROKEN_ESCAPES];

const ODD_HEADERS = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=constructor' },
  { 'Content-Encoding': 'gzip' },
  { 'Accept-Language': 'constructor;q=x, ,' },
  { 'Idempotency-Key': 'k'.repeat(8000) },
  { Authorization: 'Bearer e30.e30.' },
  { Cookie: 'tidebell_refresh=j:{"length":1}', Origin: 'null' },
];

/** Every copy of `value` in which one part, or the whole, has given way to one of `odd`, or a list's items come twice. */
export function* spoiled(value, odd) {
  yield* odd;
  if (Array.isArray(value)) {
    yield [...value, ...value];
    for (const first of spoiled(value[0], odd)) yield [first, ...value.slice(1)];
  } else if (value instanceof Object) {
    for (const key of Object.keys(value)) for (const part of spoiled(value[key], odd)) yield { ...value, [key]: part };
  }
}

/** Every copy of a valid request with one part spoiled. Like the app's own, each has an idempotency key. */
export function spoiledRequests(valid) {
  const request = { ...valid, headers: { 'Idempotency-Key': 'one' } };
  const eachField = (part, oddFor) =>
    Object.entries(request[part] ?? {}).flatMap(([key, value]) =>
      oddFor(value).map((odd) => ({ ...request, [part]: { ...request[part], [key]: odd } })),
    );
  const bodies = request.body ? [...spoiled(request.body, [...ODD_VALUES, ...ODD_JSON])] : [];
  return [
    ...ODD_HEADERS.map((headers) => ({ ...request, headers })),
    ...eachField('params', () => IN_ADDRESS),
    ...eachField('query', (value) => [...IN_ADDRESS, undefined, [value, value]]),
    ...bodies.map((body) => ({ ...request, body })),
  ];
}
