import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const generatedDirectory = join(__dirname, '../src/generated');

const tagModules = readdirSync(generatedDirectory, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => `./${name}/${name}`)
  .sort();

const lines = ['./api.schemas', ...tagModules].map((modulePath) => `export * from '${modulePath}';\n`);

writeFileSync(join(generatedDirectory, 'index.ts'), lines.join(''));
