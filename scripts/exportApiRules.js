// Copies the enums and field limits of server/openapi.json into the app.
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { schemas } = require('../server/openapi.json').components;

const OUTPUT_PATH = path.join(__dirname, '../src/constants/apiRules.json');
const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'minimum',
  'maximum',
];

function extractLimits(property) {
  // A nullable field is `anyOf: [schema, {type: "null"}]`.
  const schema = property.anyOf?.[0] ?? property;
  const limits = Object.fromEntries(
    Object.entries(schema).filter(([keyword]) =>
      LIMIT_KEYWORDS.includes(keyword),
    ),
  );
  const itemLimits = schema.items && extractLimits(schema.items);
  if (itemLimits) {
    limits.items = itemLimits;
  }
  return Object.keys(limits).length > 0 ? limits : undefined;
}

const rules = { enums: {}, limits: {} };
for (const [schemaName, schema] of Object.entries(schemas)) {
  rules.enums[schemaName] = schema.enum;
  for (const [fieldName, property] of Object.entries(schema.properties ?? {})) {
    const limits = extractLimits(property);
    if (limits) {
      rules.limits[schemaName] = {
        ...rules.limits[schemaName],
        [fieldName]: limits,
      };
    }
  }
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(rules, null, 2)}\n`);
