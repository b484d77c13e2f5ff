import fc from 'fast-check';
import {z} from 'zod/v3';
import {addDays} from '../../src/domain/dates';
import {collectionSchemas, type AnyRecord, type CollectionName} from '../../src/models/collections';

/** `largest` fills every optional field and takes every upper bound; `any` is random. */
type RecordSize = 'largest' | 'any';

const DEFAULT_MAX_NUMBER = 4_000_000_000_000;
const dateArbitrary = fc.nat(5000).map(dayCount => addDays('2015-01-01', dayCount));

function createTextArbitrary(schema: z.ZodString, size: RecordSize) {
  const pattern = schema._def.checks.find(check => check.kind === 'regex')?.regex;
  if (schema.isDate) {
    return dateArbitrary;
  }
  if (pattern) {
    return fc.stringMatching(pattern);
  }
  const maxLength = schema.maxLength ?? 100;
  const minLength = size === 'largest' ? maxLength : (schema.minLength ?? 0);
  return fc.string({unit: fc.constantFrom('a', ' ', '"', 'é', '力'), minLength, maxLength});
}

function createNumberArbitrary(schema: z.ZodNumber, size: RecordSize) {
  const min = schema.minValue ?? 0;
  const max = schema.maxValue ?? DEFAULT_MAX_NUMBER;
  const anyNumber = schema.isInt ? fc.integer({min, max}) : fc.double({min, max, noNaN: true});
  const numbers = size === 'largest' ? fc.constant(max) : fc.oneof(fc.constant(min), anyNumber);
  return numbers.filter(value => schema.safeParse(value).success && !Object.is(value, -0));
}

function createArbitrary(schema: z.ZodTypeAny, size: RecordSize): fc.Arbitrary<unknown> {
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<z.ZodTypeAny>(schema.shape);
    const model = Object.fromEntries(
      fields.map(([key, field]) => [key, createArbitrary(field, size)]),
    );
    const requiredKeys = fields
      .filter(([, field]) => size === 'largest' || !field.isOptional())
      .map(([key]) => key);
    return fc.record(model, {requiredKeys, noNullPrototype: true});
  }
  if (schema instanceof z.ZodArray) {
    const maxLength = schema._def.maxLength?.value;
    const minLength = size === 'largest' ? maxLength : schema._def.minLength?.value;
    return fc.array(createArbitrary(schema.element, size), {minLength, maxLength});
  }
  if (schema instanceof z.ZodOptional) {
    return createArbitrary(schema.unwrap(), size);
  }
  if (schema instanceof z.ZodEnum) {
    return fc.constantFrom(...schema.options);
  }
  if (schema instanceof z.ZodString) {
    return createTextArbitrary(schema, size);
  }
  if (schema instanceof z.ZodNumber) {
    return createNumberArbitrary(schema, size);
  }
  if (schema instanceof z.ZodBoolean) {
    return fc.boolean();
  }
  throw new TypeError(`No arbitrary is defined for ${schema._def.typeName}`);
}

/** Generates records from the collection's schema, so that a new field is tested automatically. */
export function sampleRecords(
  collection: CollectionName,
  {uid, size, count}: {uid: string; size: RecordSize; count: number},
): AnyRecord[] {
  const schema: z.AnyZodObject = collectionSchemas[collection];
  const fields = collection === 'userBadges' ? schema : schema.omit({id: true});
  return fc.sample(createArbitrary(fields, size), {seed: 1, numRuns: count}).map(
    (record, index) =>
      ({
        id: collection === 'profiles' ? uid : `record-${index}`,
        ...(record as object),
        updatedAt: index + 1,
      }) as AnyRecord,
  );
}
