import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';
import { DEFAULT_REGISTRY_PATH, OPENAPI_PATH, REPOSITORY_DIRECTORY } from '../paths';
import { runCommand } from '../stack/commands';
import { runScript } from './runScript';

const GENERATORS_BY_FILE: Record<string, () => Promise<string>> = {
  'src/api/schema.generated.ts': () => runCommand('openapi-typescript', [OPENAPI_PATH]),
  'src/config/defaultRegistry.generated.json': () => readFile(DEFAULT_REGISTRY_PATH, 'utf8'),
};

runScript(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  for (const [file, generateContent] of Object.entries(GENERATORS_BY_FILE)) {
    const filepath = path.join(REPOSITORY_DIRECTORY, file);
    const options = { ...(await resolveConfig(filepath)), filepath };
    const expected = await format(await generateContent(), options);
    if (!values.check) {
      await writeFile(filepath, expected);
    } else if (!existsSync(filepath) || (await readFile(filepath, 'utf8')) !== expected) {
      console.error(`${file} is out of date: run "npm run generate".`);
      process.exitCode = 1;
    }
  }
});
