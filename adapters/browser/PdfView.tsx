import { useEffect, useState } from 'react';
import type { Ports } from '../../src/ports';

/** With its type fixed, no file can be taken for a page and run as a part of the app. */
async function asPdf(uri: string): Promise<string> {
  if (!navigator.pdfViewerEnabled) throw new Error('This browser has no PDF viewer.');
  const content = await (await fetch(uri)).blob();
  return URL.createObjectURL(new Blob([content], { type: 'application/pdf' }));
}

export const PdfView: Ports['PdfView'] = ({ uri, title, onError }) => {
  const [source, setSource] = useState<string>();
  useEffect(() => {
    const opening = asPdf(uri);
    opening.then(setSource, onError);
    return () => void opening.then((opened) => URL.revokeObjectURL(opened), onError);
  }, [uri, onError]);
  return source && <iframe title={title} src={`${source}#navpanes=0&view=Fit`} style={{ flex: 1, border: 0 }} />;
};
