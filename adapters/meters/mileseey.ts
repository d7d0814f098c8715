import { fromMetres, type Decoder } from './protocol';

/** The text seems to follow the display, so any ending but a plain `m` is another unit or an area. */
const METRES = /^[\s\0]*(\d+\.\d+)\s*m[\s\0]*$/;

export const decodeMileseey: Decoder = (hear) => (bytes) => {
  const text = new TextDecoder().decode(bytes);
  const metres = METRES.exec(text)?.[1];
  if (metres) hear(fromMetres(Number(metres)));
  else if (/\d/.test(text)) hear('refused');
};
