import type { Ports } from '../../src/ports';

export const PdfView: Ports['PdfView'] = () => null;
