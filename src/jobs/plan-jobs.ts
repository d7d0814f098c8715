import { dequal } from 'dequal';
import { matchPlan } from '../domain/plans/matching/match';
import { indexNumbers } from '../domain/plans/matching/numbers';
import { surveyPage, type Survey } from '../domain/plans/matching/survey';
import type { PageText } from '../domain/plans/page-text';
import { suggest } from '../domain/plans/suggestions';
import { compareReadings } from '../domain/plans/versions/compare';
import type { JobTools } from './tools';

export function planJobs(_tools: JobTools) {
  // Page after page is searched for the same thousands of numbers.
  let known = { numbers: [] as readonly string[], index: indexNumbers([]) };
  return {
    surveyPage(json: string, numbers: readonly string[]): Survey {
      if (!dequal(numbers, known.numbers)) known = { numbers, index: indexNumbers(numbers) };
      return surveyPage(JSON.parse(json) as PageText, known.index);
    },
    matchPlan,
    compareReadings,
    suggest,
  };
}
