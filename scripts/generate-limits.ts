/** Prints the field and upload limits of server/openapi.json as a TypeScript module. */
import { readFileSync } from 'node:fs';

type Keywords = Record<string, unknown>;
interface OpenApiDocument {
  paths: Record<string, Record<string, Keywords & { operationId: string }>>;
  components: { schemas: Record<string, { properties?: Record<string, Keywords> }> };
}

const FIELD_KEYWORDS = ['minLength', 'maxLength', 'minItems', 'maxItems', 'minimum', 'maximum'];
const UPLOAD_KEYWORDS = ['x-max-bytes', 'x-max-image-bytes'];

function mapNonEmpty<T>(entries: [string, T][], convert: (value: T) => object) {
  const converted = entries.map(([name, value]) => [name, convert(value)] as const);
  return Object.fromEntries(converted.filter(([, value]) => Object.keys(value).length > 0));
}

function pickKeywords(source: Keywords, keywords: string[]) {
  return Object.fromEntries(Object.entries(source).filter(([name]) => keywords.includes(name)));
}

const openApi: OpenApiDocument = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
const fieldLimits = mapNonEmpty(Object.entries(openApi.components.schemas), (schema) =>
  mapNonEmpty(Object.entries(schema.properties ?? {}), (field) =>
    pickKeywords(field, FIELD_KEYWORDS)
  )
);
const operations = Object.values(openApi.paths).flatMap((methods) => Object.values(methods));
const uploadLimits = mapNonEmpty(
  operations.map((operation) => [operation.operationId, operation]),
  (operation) => pickKeywords(operation, UPLOAD_KEYWORDS)
);

console.log('// Generated from server/openapi.json by `npm run generate:api`. Do not edit.');
console.log(`export const fieldLimits = ${JSON.stringify(fieldLimits, null, 2)} as const;`);
console.log(`export const uploadLimits = ${JSON.stringify(uploadLimits, null, 2)} as const;`);
