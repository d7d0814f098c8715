// Runs the app's own code on files and prints the result as JSON.
import { AppError } from '../../src/domain/errors';
import { i18n } from '../../src/i18n/i18n';
import { compare } from './compare';
import { frames } from './frames';
import { list } from './list';
import { plan } from './plan';
import { route } from './route';

const USAGE = `Usage: npm run -s inspect -- <one of these>
  list FILE [--encoding NAME]
  plan LIST PDF
  compare LIST A.pdf B.pdf
  route FILE
  frames FILE`;

const VERBS: Partial<Record<string, (...args: string[]) => Promise<unknown>>> = { list, plan, compare, route, frames };

async function inspect([name = '', ...args]: string[]): Promise<void> {
  const verb = VERBS[name];
  if (!verb || args.length < verb.length) throw new Error(USAGE);
  console.log(JSON.stringify(await verb(...args), null, 2));
}

inspect(process.argv.slice(2)).catch((error: unknown) => {
  console.error(
    error instanceof AppError ? i18n.t(`errors.${error.code}`) : error instanceof Error ? error.message : error,
  );
  process.exitCode = 1;
});
