import type { Matrix } from '../../../src/domain/plans/geometry';
import { compose, matrixInScratch, type PageAccess } from './page-access';

const [TEXT, PATH, FORM] = [1, 2, 5];

export interface PageObjects {
  /** Each text object's turn in painting. PDFium's text comes in an order of its own. */
  paintOrder: Map<number, number>;
  /** The paths of the page and of each form, with the way from there to the display. */
  drawings: { paths: number[]; toDisplay: Matrix }[];
}

export function readObjects(page: PageAccess, pageToDisplay: Matrix): PageObjects {
  const { call, handle, scratch } = page;
  const objects: PageObjects = { paintOrder: new Map(), drawings: [] };

  function visit(count: number, objectAt: (index: number) => number, toDisplay: Matrix): void {
    const paths: number[] = [];
    for (let index = 0; index < count; index++) {
      const object = objectAt(index);
      const type = call.FPDFPageObj_GetType(object);
      if (type === PATH) paths.push(object);
      else if (type === TEXT) objects.paintOrder.set(object, objects.paintOrder.size);
      else if (type === FORM) visitForm(object, toDisplay);
    }
    objects.drawings.push({ paths, toDisplay });
  }

  function visitForm(form: number, outerToDisplay: Matrix): void {
    call.FPDFPageObj_GetMatrix(form, scratch);
    const toDisplay = compose(matrixInScratch(page), outerToDisplay);
    visit(call.FPDFFormObj_CountObjects(form), (index) => call.FPDFFormObj_GetObject(form, index), toDisplay);
  }

  visit(call.FPDFPage_CountObjects(handle), (index) => call.FPDFPage_GetObject(handle, index), pageToDisplay);
  return objects;
}
