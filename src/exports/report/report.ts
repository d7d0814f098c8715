import type { PDFImage } from '@cantoo/pdf-lib';
import type { ReportPart } from '../../domain/report/site-report';
import type { Document } from '../pdf/document';
import { RULE, words } from '../pdf/styles';
import { LEFT, WIDTH, type Flow } from './flow';

/** A part of the site report while it is being drawn. */
export interface Report extends ReportPart, Document {
  flow: Flow;
  /** By the names in `pictures.ts`. A picture whose file is missing has none. */
  images: Map<string, PDFImage>;
}

/** Starts a numbered chapter where there is room for its heading and for `firstHeight` below it. */
export function drawChapter({ flow, bookmarks }: Report, title: string, firstHeight = 70): void {
  flow.y += 20;
  flow.need(26 + firstHeight);
  const { pen, y } = flow;
  const number = bookmarks.push({ title, page: pen.page });
  pen.text({ ...words(String(number), 'heading'), face: 'mono' }, { x: LEFT, y });
  pen.text(words(title, 'heading'), { x: LEFT + 20, y });
  pen.line({ x: LEFT, y: y + 20 }, { x: LEFT + WIDTH, y: y + 20 }, RULE);
  flow.y += 26;
}
