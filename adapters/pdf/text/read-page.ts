import type { PageText } from '../../../src/domain/plans/page-text';
import type { OpenPage } from '../library';

export function readPageText({ page, widthPt, heightPt }: OpenPage): PageText {
  return { page, widthPt, heightPt, words: [] };
}
