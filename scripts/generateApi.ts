/** Writes the files that derive from the server's code. With --check, fails if any is stale. */
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import openapiTypescript, { astToString, type OpenAPI3 } from 'openapi-typescript';

import { runScript, SetupError } from '../dev/stack/errors';
import { API_DIRECTORY, APP_DIRECTORY, ROOT_DIRECTORY } from '../dev/stack/paths';
import { checkPythonPackages, readPythonOutput } from '../dev/stack/python';

const GENERATED_DIRECTORY = path.join(APP_DIRECTORY, 'src/api/generated');
const SAFETY_RULES_PATH = path.join(
  API_DIRECTORY,
  'src/hoistwise/modules/assistant/safety/rules.json',
);
const SCHEMA_HEADER = '// Generated from packages/api/openapi.json by `npm run generate:api`.\n\n';

interface ApiContract {
  openapi: OpenAPI3;
  limits: Record<string, number>;
}

function formatJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

async function generateContentsByPath(): Promise<Record<string, string>> {
  const contract: ApiContract = JSON.parse(await readPythonOutput(['-m', 'hoistwise.contract']));
  const openapiJson = formatJson(contract.openapi);
  // Without this option, a field that has a default would be required in requests.
  const schema = await openapiTypescript(contract.openapi, { defaultNonNullable: false });
  return {
    [path.join(API_DIRECTORY, 'openapi.json')]: openapiJson,
    [path.join(GENERATED_DIRECTORY, 'schema.ts')]: SCHEMA_HEADER + astToString(schema),
    [path.join(GENERATED_DIRECTORY, 'limits.json')]: formatJson(contract.limits),
    [path.join(GENERATED_DIRECTORY, 'safety-rules.json')]: await fs.readFile(
      SAFETY_RULES_PATH,
      'utf8',
    ),
  };
}

runScript(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  checkPythonPackages();

  for (const [filePath, contents] of Object.entries(await generateContentsByPath())) {
    if (existsSync(filePath) && (await fs.readFile(filePath, 'utf8')) === contents) continue;
    const relativePath = path.relative(ROOT_DIRECTORY, filePath);
    if (values.check) throw new SetupError(`${relativePath} is stale. Run: npm run generate:api`);
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    await fs.writeFile(filePath, contents);
    console.log(`Wrote ${relativePath}`);
  }
  console.log('The generated API files are current.');
});
