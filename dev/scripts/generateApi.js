// Writes the files that derive from the server's routes. With --check, it only
// reports the ones that are out of date.
const { existsSync, readFileSync, writeFileSync } = require('node:fs');

const { runPython } = require('./serverTools');

const RULE_KEYWORDS = [
  'enum',
  'pattern',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
];

/** Returns the validation keywords of a JSON Schema property, or undefined. */
function extractRules(property, schemas) {
  // An optional field is `anyOf: [type, null]`, and an enumeration is a `$ref`.
  const variant = { ...property.anyOf?.[0], ...property };
  const schema = variant.$ref
    ? schemas[variant.$ref.split('/').pop()]
    : variant;
  const entries = [
    ...RULE_KEYWORDS.map(keyword => [keyword, schema[keyword]]),
    ['items', schema.items && extractRules(schema.items, schemas)],
  ].filter(([, value]) => value !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function buildInputRules({ schemas }) {
  const inputRules = {};
  for (const name of Object.keys(schemas).filter(key =>
    key.endsWith('Input'),
  )) {
    inputRules[name] = {};
    for (const [field, property] of Object.entries(schemas[name].properties)) {
      inputRules[name][field] = extractRules(property, schemas);
    }
  }
  return `${JSON.stringify(inputRules, null, 2)}\n`;
}

async function buildTypes(openApiJson) {
  const {
    default: generateTypes,
    astToString,
    COMMENT_HEADER,
  } = await import('openapi-typescript');
  const syntaxTree = await generateTypes(openApiJson, {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });
  return COMMENT_HEADER + astToString(syntaxTree);
}

function checkFile(path, expectedContent) {
  if (!existsSync(path) || readFileSync(path, 'utf8') !== expectedContent) {
    console.error(`${path} is out of date: run \`npm run api:generate\`.`);
    process.exitCode = 1;
  }
}

async function generateApi() {
  const processFile = process.argv.includes('--check')
    ? checkFile
    : writeFileSync;
  const openApiJson = runPython(['-m', 'dev.export_openapi']);
  const { components } = JSON.parse(openApiJson);

  processFile('server/openapi.json', openApiJson);
  processFile('src/api/schema.d.ts', await buildTypes(openApiJson));
  processFile('src/api/inputRules.json', buildInputRules(components));
}

generateApi();
