import {
  array,
  type ArraySchema,
  boolean,
  number,
  type NumberSchema,
  object,
  type ObjectShape,
  string,
  type StringSchema,
} from 'yup';

import { INPUT_LIMITS } from './limits.ts';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
/** With the `u` flag a surrogate pair is one code point, so only lone surrogates match. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;
/** Adds what `string().email()` omits: no empty segment before the `@`, and a dot after it. */
const EMAIL_SEGMENTS_PATTERN = /^[^.@]+(\.[^.@]+)*@[^.@]+(\.[^.@]+)+$/;

const EMAIL_MESSAGE = 'Enter a valid e-mail address.';
const OPTION_MESSAGE = 'Choose one of the options.';

/** Reverts yup's cast of 5 to '5' or 'true' to true; `strict()` would also disable trimming. */
function revertCoercion(_coercedValue: unknown, originalValue: unknown): unknown {
  return originalValue;
}

/** Applies `normalize` to strings and leaves other types for the type check to refuse. */
export function createStringSchema(normalize = (text: string): string => text): StringSchema {
  return string()
    .transform(revertCoercion)
    .typeError('This must be text.')
    .nonNullable('This can’t be empty.')
    .transform((value: unknown) => (typeof value === 'string' ? normalize(value.trim()) : value));
}

/** Trimmed text that PostgreSQL can store unchanged: no NUL and no lone surrogate. */
export function createTextSchema(maxLength: number): StringSchema {
  return createStringSchema()
    .test(
      'characters',
      'This has a character that can’t be saved.',
      (text) => !text || !(text.includes('\0') || LONE_SURROGATE_PATTERN.test(text)),
    )
    .test(
      'length',
      `Use at most ${maxLength.toLocaleString('en-US')} characters.`,
      (text) => !text || text.length <= maxLength || Array.from(text).length <= maxLength,
    );
}

/** Blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
): StringSchema<string | null | undefined> {
  return createTextSchema(maxLength)
    .nullable()
    .transform((value: unknown) => (value === '' ? null : value));
}

export function createIntegerSchema(range: { min: number; max: number }, unit = ''): NumberSchema {
  const rangeMessage = `Choose between ${range.min} and ${`${range.max} ${unit}`.trim()}.`;
  return number()
    .transform(revertCoercion)
    .typeError('Enter a number.')
    .nonNullable('Enter a number.')
    .integer('Enter a whole number.')
    .min(range.min, rangeMessage)
    .max(range.max, rangeMessage);
}

export function createEnumSchema<Value extends string>(
  values: readonly Value[],
): StringSchema<Value | undefined> {
  return createStringSchema().oneOf(values, OPTION_MESSAGE);
}

/** A list of distinct `values`, normalized to their declared order. */
export function createEnumListSchema<Value extends string>(
  values: readonly Value[],
): ArraySchema<Value[] | undefined, object> {
  const isMember = (item: unknown): boolean => values.includes(item as Value);
  return array<object, Value>()
    .typeError('This must be a list.')
    .nonNullable('This must be a list.')
    .transform((list: unknown) =>
      Array.isArray(list) && list.every(isMember)
        ? values.filter((value) => list.includes(value))
        : list,
    )
    .test('members', OPTION_MESSAGE, (list) => !list || list.every(isMember));
}

export function createObjectSchema<Shape extends ObjectShape>(
  shape: Shape,
): ReturnType<typeof object<object, Shape>> {
  return object<object, Shape>(shape).typeError('This must be a JSON object.');
}

export const emptySchema = createObjectSchema({});

export const booleanSchema = boolean()
  .transform(revertCoercion)
  .typeError('This must be true or false.')
  .nonNullable('This must be true or false.');

/** Lower case, as PostgreSQL returns it. */
export const idSchema = createStringSchema((text) => text.toLowerCase()).matches(
  UUID_PATTERN,
  'This must be a UUID.',
);

export const requiredIdSchema = idSchema.required('This must be a UUID.');

export const colorSchema = createStringSchema((text) => text.toUpperCase()).matches(
  /^#[0-9A-F]{6}$/,
  'Choose a colour, like #6FC6FF.',
);

export const emailSchema = createStringSchema((text) => text.toLowerCase())
  .required('Enter your e-mail address.')
  .max(INPUT_LIMITS.emailLength, EMAIL_MESSAGE)
  .email(EMAIL_MESSAGE)
  .matches(EMAIL_SEGMENTS_PATTERN, { message: EMAIL_MESSAGE, excludeEmptyString: true });

export const SHORT_CODE_LENGTH = 8;

/** The sign-in code that a user types. Separators are dropped, and full-width digits converted. */
export const shortCodeSchema = createStringSchema((text) =>
  text.normalize('NFKC').replace(/[\s-]/g, ''),
)
  .required('Enter the code from the e-mail.')
  .matches(new RegExp(`^\\d{${SHORT_CODE_LENGTH}}$`), {
    message: `The code has ${SHORT_CODE_LENGTH} digits.`,
    excludeEmptyString: true,
  });

export const titleSchema = createTextSchema(INPUT_LIMITS.titleLength).required('Add a title.');
