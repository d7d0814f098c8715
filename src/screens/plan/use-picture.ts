import { useEffect, useReducer, useRef, useState } from 'react';
import { requireFile } from '../../data/order-files';
import { useServices } from '../../hooks/services';
import type { LocalFile, Picture, PictureRequest } from '../../ports';

export interface Wanted extends Omit<PictureRequest, 'uri'> {
  orderId: string;
  file: string;
}

export interface Drawn<For> extends Picture {
  wanted: For;
}

/** Draws a part of a plan whenever `wanted` is another object. The last picture stays until the next is there. */
export function usePicture<For extends Wanted>(wanted: For | null) {
  const { files, planRenderer } = useServices();
  const [drawn, setDrawn] = useState<Drawn<For>>();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [failure, setFailure] = useState<{ wanted: For; attempt: number; error: unknown }>();
  // Finding the file again for each view would take as long as drawing it.
  const located = useRef<{ key: string; file: Promise<LocalFile> }>(null);

  useEffect(() => {
    if (!wanted) return;
    const { orderId, file, ...request } = wanted;
    const interest = new AbortController();
    const key = [orderId, file, attempt].join();
    if (located.current?.key !== key) located.current = { key, file: requireFile(files, orderId, file) };
    located.current.file
      .then(({ uri }) => planRenderer.picture({ ...request, uri }, interest.signal))
      .then(
        (picture) => (interest.signal.aborted ? picture.release() : setDrawn({ ...picture, wanted })),
        (error: unknown) => {
          if (!interest.signal.aborted) setFailure({ wanted, attempt, error });
        },
      );
    return () => interest.abort();
  }, [files, planRenderer, wanted, attempt]);

  useEffect(() => drawn?.release, [drawn]);
  if (drawn && !wanted) setDrawn(undefined);

  return { drawn, error: failure?.wanted === wanted && failure.attempt === attempt ? failure.error : undefined, retry };
}
