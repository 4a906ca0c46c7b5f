// Writes backend/openapi.json and the app's files that derive from it. With --check, fails if any is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTS, { astToString } from 'openapi-typescript';

import { BACKEND_DIRECTORY, getPythonPath } from './pythonEnvironment.mts';

const GENERATED_DIRECTORY = 'mobile/src/lib/api/generated';

const documentText = execFileSync(getPythonPath(), ['-m', 'kadran.openapi'], {
  cwd: BACKEND_DIRECTORY,
  encoding: 'utf8',
});
const { components } = JSON.parse(documentText) as { components: { schemas: object } };

const contentByPath = {
  'backend/openapi.json': documentText,
  [`${GENERATED_DIRECTORY}/schema.ts`]: astToString(await openapiTS(documentText)),
  // JSON Schema definitions, from which the app builds its runtime validators.
  [`${GENERATED_DIRECTORY}/definitions.json`]: `${JSON.stringify(components.schemas, null, 2).replaceAll('#/components/schemas/', '#/$defs/')}\n`,
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
