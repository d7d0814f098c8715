import { Gesture } from 'react-native-gesture-handler';
import type { Mark } from '../../domain/attachments/attachment';
import type { Box } from '../../domain/attachments/fit';
import { markOf, type Point } from '../../domain/attachments/strokes';

interface Listeners {
  /** The mark so far, to be shown. */
  onSketch: (mark: Mark | null) => void;
  onMark: (mark: Mark) => void;
}

/** Makes a mark of a drag, or of two taps. */
export function drawGesture(tool: Mark['tool'], { width, height }: Box, { onSketch, onMark }: Listeners) {
  let path: Point[] = [];
  let firstTap: Point | undefined;

  function follow({ x, y }: { x: number; y: number }): void {
    path.push([x / width, y / height]);
    const mark = markOf(tool, path);
    if (mark) onSketch(mark);
  }

  function finish(): void {
    const [start] = path;
    if (!start) return;
    const mark = markOf(tool, path) ?? markOf(tool, [firstTap ?? start, start]);
    path = [];
    firstTap = mark ? undefined : start;
    onSketch(mark ?? { tool: 'pen', points: [start, start] });
    if (mark) onMark(mark);
  }

  return Gesture.Pan().runOnJS(true).minDistance(0).maxPointers(1).onBegin(follow).onUpdate(follow).onFinalize(finish);
}
