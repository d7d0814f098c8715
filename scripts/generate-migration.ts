// Turns a change of src/data/schema.ts into a migration: npm run migration -- --name what-changed
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = 'src/data/migrations';

const options = ['--dialect', 'sqlite', '--schema', 'src/data/schema.ts', '--out', FOLDER];
execFileSync('drizzle-kit', ['generate', ...options, ...process.argv.slice(2)], { stdio: 'inherit' });

// Every bundler and test runner imports JSON; none imports SQL unaided.
const scripts = readdirSync(FOLDER)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(join(FOLDER, name), 'utf8'));
writeFileSync(join(FOLDER, 'all.json'), `${JSON.stringify(scripts, null, 2)}\n`);
