import type { Bytes } from '../ports';

export type PhotoSource = 'camera' | 'library';

export const JPEG_QUALITY = 0.8;

export interface Camera {
  /** The pictures that the user took or chose: none if they cancel. It fails with `cameraDenied`. */
  pick: (source: PhotoSource) => Promise<string[]>;
  /** The pictures that were being picked when the system ended the app. */
  pending: () => Promise<string[]>;
  /**
   * Uses up a picked picture. It gives a JPEG made from the pixels alone, and so upright and with
   * no location or author, whose longer side is at most `maxPx`. It fails with `photoUnreadable`.
   */
  encode: (uri: string, maxPx: number) => Promise<{ bytes: Bytes; widthPx: number; heightPx: number }>;
}
