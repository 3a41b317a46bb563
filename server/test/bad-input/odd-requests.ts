import fc from 'fast-check';
import {anyOddValue, oddText, oddValueFor, type FieldSchema} from './odd-values';

/** A route's entry in the OpenAPI document. */
export interface Operation {
  parameters?: {in: string; name: string; schema: FieldSchema}[];
  requestBody?: {content: Record<string, {schema: {properties?: Record<string, FieldSchema>}}>};
}

export interface Draft {
  id: string;
  query: [string, string][];
  headers: Record<string, string>;
  /** Bytes are sent as they are, and anything else as JSON. */
  body?: unknown;
}

type Change = fc.Arbitrary<(draft: Draft) => Draft>;

// prettier-ignore
const CONTENT_TYPES = [
  '', 'text/plain', 'application/xml', 'application/x-www-form-urlencoded', 'application/json;',
  'application/json; charset=utf-16', 'APPLICATION/JSON', 'multipart/form-data', '*/*', ';;',
  'multipart/form-data; boundary=', 'multipart/form-data; boundary=x', 'image/png',
];
// prettier-ignore
const HEADERS = [
  'authorization', 'idempotency-key', 'accept', 'accept-encoding', 'content-encoding', 'cookie', 'host',
  'range', 'if-none-match', 'x-forwarded-for', 'sec-websocket-protocol',
];
const RAW_BODIES = [
  ...['{', '{"a":1e999}', '{"__proto__":{"a":1}}', '\ufeff{}', 'a=1&b=2', '--x\r\n\r\n--x--'],
  '['.repeat(30_000) + ']'.repeat(30_000),
  `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
  `"${'a'.repeat(70_000)}"`,
];

const asText = (value: unknown) =>
  typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
/** Unlike encodeURIComponent, it takes lone surrogates. */
const escaped = (text: string) => String(new URLSearchParams([['', text]])).slice(1);
/** Only what HTTP can carry in a header. */
const asHeader = (value: unknown) =>
  Buffer.from(asText(value))
    .toString('latin1')
    .replace(/[^\t -~\x80-\xff]/g, '');

const setHeader = (name: string, values: fc.Arbitrary<unknown>): Change =>
  values.map(value => draft => ({...draft, headers: {...draft.headers, [name]: asHeader(value)}}));

const setBody = (bodies: fc.Arbitrary<unknown>): Change =>
  bodies.map(body => draft => ({...draft, body}));

function fieldChanges({parameters = [], requestBody}: Operation, valid: Draft): Change[] {
  const fields = requestBody?.content['application/json']?.schema.properties ?? {};
  const inBody = Object.entries(fields).map(([name, schema]): Change =>
    oddValueFor(name, schema, Object(valid.body)[name]).map(value => draft => ({
      ...draft,
      body: {...Object(draft.body), [name]: value},
    })),
  );
  const elsewhere = parameters.map(({in: place, name, schema}): Change => {
    if (place === 'header') return setHeader(name, oddValueFor(name, schema));
    if (place === 'path') {
      const ids = oddValueFor(name, schema, valid.id).map(value => escaped(asText(value)));
      return fc
        .oneof(ids, ids, fc.constantFrom('%', '%ff', '%ed%a0%80', valid.id.toUpperCase()))
        .map(id => draft => ({...draft, id}));
    }
    return oddValueFor(name, schema, new Map(valid.query).get(name)).map(value => draft => ({
      ...draft,
      query: [...new Map(draft.query).set(name, asText(value))],
    }));
  });
  return [...inBody, ...elsewhere];
}

export const asBytes = (body: unknown) =>
  Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body) ?? '');

/** Cuts the body short or splices other bytes into it, which is how a multipart upload is broken. */
const damageBody: Change = fc
  .tuple(fc.nat(1000), fc.uint8Array({maxLength: 8}), fc.boolean())
  .map(([thousandths, noise, isCut]) => draft => {
    const bytes = asBytes(draft.body);
    const at = Math.floor((bytes.length * thousandths) / 1000);
    const rest = isCut ? [] : [noise, bytes.subarray(at + noise.length)];
    return {...draft, body: Buffer.concat([bytes.subarray(0, at), ...rest])};
  });

const envelopeChange: Change = fc.oneof(
  damageBody,
  damageBody,
  setBody(anyOddValue),
  setBody(fc.constantFrom(...RAW_BODIES).map(text => Buffer.from(text))),
  setHeader('content-type', fc.constantFrom(...CONTENT_TYPES)),
  fc.constantFrom(...HEADERS).chain(name => setHeader(name, oddText)),
  fc.tuple(oddText, oddText).map(pair => (draft: Draft) => ({
    ...draft,
    query: [...draft.query, ...draft.query, pair],
  })),
);

/** For each field, and for how the call is sent: a valid call with that wrong, and at times more. */
export function oddRequests(operation: Operation, valid: Draft): fc.Arbitrary<Draft>[] {
  const changes = [envelopeChange, ...fieldChanges(operation, valid)];
  const atTimes = fc.oneof({weight: 3, arbitrary: fc.constant(undefined)}, fc.oneof(...changes));
  return changes.map(change =>
    fc.tuple(change, atTimes).map(([spoil, first]) => spoil(first?.(valid) ?? valid)),
  );
}
