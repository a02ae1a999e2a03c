import { DateTime } from 'luxon';
import { Field, type FieldRule, type Presence } from './field.js';
import { countCharacters, tidyText, toAsciiDigits } from './text.js';

interface Range {
  min?: number;
  max: number;
}

/** A further rule for a well-formed value, which may look at the input's other fields. */
interface Refined<Value> extends Presence {
  also?: (value: Value, input: Record<string, unknown>) => string | false | undefined;
}

const spell = (count: number) => count.toLocaleString('en-US');

const ifText = (tidy: (text: string) => unknown) => (value: unknown) =>
  typeof value === 'string' ? tidy(value) : value;

export const textRule = ({ min = 0, max }: Range, multiline = false): FieldRule => ({
  schema: { type: 'string', minLength: min, maxLength: max },
  tidy: ifText((text) => tidyText(text, multiline)),
  fault(value) {
    if (typeof value !== 'string') return 'Enter text';
    const length = countCharacters(value);
    if (length < min) return min === 1 ? 'Fill this in' : `Use at least ${min} characters`;
    return length > max && `Use at most ${spell(max)} characters`;
  },
});

export const choiceRule = (values: readonly (string | number)[]): FieldRule => ({
  schema: { type: typeof values[0], enum: [...values] },
  tidy: ifText((text) => values.find((value) => String(value) === text) ?? text),
  fault: (value) => !values.some((known) => known === value) && `Choose one of: ${values.join(', ')}`,
});

export const isId = (value: unknown): value is string =>
  typeof value === 'string' && /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(value);

export const idRule: FieldRule = {
  schema: { type: 'string', format: 'uuid' },
  tidy: ifText((text) => text.toLowerCase()),
  fault: (value) => !isId(value) && 'This is not a valid id',
};

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([,. ]\d{3})+$/;

export const numberRule = ({ min = 0, max }: Range, whole: boolean): FieldRule => ({
  schema: { type: whole ? 'integer' : 'number', minimum: min, maximum: max },
  tidy: ifText((typed) => {
    const text = toAsciiDigits(typed).trim();
    if (whole && GROUPED_INTEGER.test(text)) return Number(text.replace(/\D/g, ''));
    return DECIMAL.test(text) ? Number(text) : text;
  }),
  fault: (value) =>
    !(typeof value === 'number' && value >= min && value <= max && (!whole || Number.isInteger(value))) &&
    `Enter a ${whole ? 'whole ' : ''}number from ${spell(min)} to ${spell(max)}`,
});

const latitudeRule = numberRule({ min: -90, max: 90 }, false);
const longitudeRule = numberRule({ min: -180, max: 180 }, false);

const refined = <Value>(rule: FieldRule, { also, ...presence }: Refined<Value> = {}) =>
  Field(
    { ...rule, fault: (value, input) => rule.fault(value, input) || also?.(value as Value, input) },
    presence,
  );

export const Line = (range: Range, options?: Refined<string>) => refined(textRule(range), options);

export const Prose = (range: Range, options?: Refined<string>) => refined(textRule(range, true), options);

export const Whole = (range: Range, options?: Refined<number>) => refined(numberRule(range, true), options);

export const Latitude = (options?: Refined<number>) => refined(latitudeRule, options);

export const Longitude = (options?: Refined<number>) => refined(longitudeRule, options);

export const Id = (presence?: Presence) => Field(idRule, presence);

export const OneOf = (values: readonly (string | number)[], presence?: Presence) =>
  Field(choiceRule(values), { missing: 'Choose one', ...presence });

/** A list without repeats, each item under the given rule. */
export const ListOf = (item: FieldRule, { min = 0, max }: Range, options?: Refined<unknown[]>) =>
  refined(
    {
      schema: { type: 'array', items: item.schema, minItems: min, maxItems: max },
      tidy: (value) =>
        Array.isArray(value) ? [...new Set(item.tidy ? value.map(item.tidy) : value)] : value,
      fault(value, input) {
        if (!Array.isArray(value)) return 'Send a list';
        if (value.length < min) return options?.missing ?? `Choose at least ${min}`;
        if (value.length > max) return `Choose at most ${spell(max)}`;
        return value.map((each) => item.fault(each, input)).find(Boolean);
      },
    },
    options,
  );

export const Flag = (presence?: Presence) =>
  Field(
    {
      schema: { type: 'boolean' },
      tidy: ifText((text) => (text === 'true' || text === 'false' ? text === 'true' : text)),
      fault: (value) => typeof value !== 'boolean' && 'Send true or false',
    },
    presence,
  );

const EMAIL_MAX_LENGTH = 254;
const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\d-]+\.)+\p{L}[\p{L}\d-]+$/u;

export const Email = (presence?: Presence) =>
  Field(
    {
      schema: { type: 'string', format: 'email', maxLength: EMAIL_MAX_LENGTH },
      tidy: ifText((text) => tidyText(text).toLowerCase()),
      fault(value) {
        if (typeof value === 'string' && value.length > EMAIL_MAX_LENGTH)
          return `Use at most ${EMAIL_MAX_LENGTH} characters`;
        return (
          !(typeof value === 'string' && EMAIL.test(value)) &&
          'Enter an e-mail address, such as name@example.com'
        );
      },
    },
    { missing: 'Enter your e-mail address', ...presence },
  );

export const Point = (presence?: Presence) =>
  Field(
    {
      schema: { type: 'object', properties: { lat: latitudeRule.schema, lon: longitudeRule.schema } },
      fault(value, input) {
        const { lat, lon } = value as Record<string, unknown>;
        const isOff = latitudeRule.fault(lat, input) || longitudeRule.fault(lon, input);
        return isOff && 'Give a point with lat from -90 to 90 and lon from -180 to 180';
      },
    },
    { missing: 'Choose a place', ...presence },
  );

const isoRule = (format: string, shape: RegExp, message: string): FieldRule => ({
  schema: { type: 'string', format },
  tidy: ifText((text) => text.trim()),
  fault: (value) =>
    !(typeof value === 'string' && shape.test(value) && DateTime.fromISO(value).isValid) && message,
});

/** ISO 8601 with an offset: without one, the moment would depend on the server's zone. */
export const Instant = (options?: Refined<string>) =>
  refined(
    isoRule(
      'date-time',
      /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/,
      'Give a date and time with its offset, such as 2030-07-10T19:00:00+02:00',
    ),
    { missing: 'Choose a date and time', ...options },
  );

export const CalendarDate = (options?: Refined<string>) =>
  refined(isoRule('date', /^[12]\d{3}-\d\d-\d\d$/, 'Give a date, such as 2030-07-10'), {
    missing: 'Choose a date',
    ...options,
  });
