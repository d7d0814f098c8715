import type { Problem } from '../domain/door-list/checks';
import type { Wording } from '../i18n/wording';

/** The cause, and the way out. */
export function problemText(problem: Problem, { t }: Pick<Wording, 't'>): { title: string; message: string } {
  const facts = {
    field: problem.kind === 'unit' ? t(`door.field.${problem.field}`) : '',
    row: problem.kind === 'openQuote' ? problem.row : 0,
  };
  return {
    title: t(`listImport.problem.${problem.kind}.title`, facts),
    message: t(`listImport.problem.${problem.kind}.message`),
  };
}
