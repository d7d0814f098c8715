import { useMemo } from 'react';
import { dpPerPt, sheetBox, visibleBox, type Box } from '../../../domain/viewer/camera';
import { overviewWidthPx, WHOLE_PAGE } from '../../../domain/viewer/page';
import type { Sheet } from '../../../domain/viewer/sheets';
import type { PictureRequest } from '../../../ports';
import { useOverview } from '../use-overview';
import { usePicture, type Drawn, type Wanted } from '../use-picture';
import type { Viewport } from './use-viewport';

/** The overview is sharp for as long as it is shown this much smaller than it is. */
const OVERVIEW_SERVES_UP_TO = 0.9;

const NEXT_TO_NOTHING = { region: { x: 0, y: 0, width: 0.001, height: 0.001 }, widthPx: 1 };

/** How a sheet is shown beside another version. */
type Rendition = Pick<PictureRequest, 'tint' | 'over'>;

export interface SheetImages {
  overviewUri?: string;
  sharp?: Drawn<Wanted & { box: Box; scale: number }>;
  error: unknown;
  retry: () => void;
}

/** The whole sheet, and a sharp picture of what is in view. */
export function useSheetImages(
  orderId: string,
  { plan, page }: Sheet,
  { frame, settled }: Viewport,
  { tint, over }: Rendition = {},
): SheetImages {
  const { file } = plan;

  const isPlain = !tint && !over;
  const overviewPx = overviewWidthPx(frame);

  const stored = useOverview(orderId, plan, page, isPlain);
  const redrawn = usePicture(
    useMemo(
      () => (isPlain ? null : { orderId, file, page, tint, over, region: WHOLE_PAGE, widthPx: overviewPx }),
      [isPlain, orderId, file, page, tint, over, overviewPx],
    ),
  );

  // While the user looks at a stored overview, the engine loads the page for the first zoom.
  const { isSuccess } = stored;
  usePicture(
    useMemo(() => (isSuccess ? { orderId, file, page, ...NEXT_TO_NOTHING } : null), [isSuccess, orderId, file, page]),
  );

  // On a full disk there is no overview, and the plan is shown all the same.
  const servedPx = stored.isError ? 0 : overviewPx * OVERVIEW_SERVES_UP_TO;
  const wanted = useMemo(() => {
    const { width, height } = sheetBox(settled, frame);
    if (width * frame.pixelRatio <= servedPx) return null;
    const box = visibleBox(settled, frame, 0);
    const region = { x: box.left / width, y: box.top / height, width: box.width / width, height: box.height / height };
    const widthPx = Math.round(box.width * frame.pixelRatio);
    return { orderId, file, page, tint, over, region, widthPx, box, scale: dpPerPt(settled, frame) };
  }, [orderId, file, page, tint, over, servedPx, settled, frame]);
  const sharp = usePicture(wanted);

  return {
    overviewUri: isPlain ? stored.data?.uri : redrawn.drawn?.uri,
    sharp: sharp.drawn,
    error: (isPlain ? stored.error : redrawn.error) ?? sharp.error,
    retry() {
      if (isPlain) void stored.refetch();
      redrawn.retry();
      sharp.retry();
    },
  };
}
