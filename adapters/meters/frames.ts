/** The parts of one frame follow each other within a few connection intervals. */
const PARTS_WITHIN_MS = 1000;

interface Framing {
  /** The length of the frame that these bytes begin, or Infinity while they are too few to tell. */
  lengthOf: (bytes: Uint8Array) => number;
  /** Whether these bytes can only be the start of a frame. */
  opens: (bytes: Uint8Array) => boolean;
}

/**
 * Makes whole frames of notifications that split or join them. The start of a frame whose
 * rest never came is dropped, so that it cannot borrow its digits from the next one.
 */
export function wholeFrames({ lengthOf, opens }: Framing, onFrame: (frame: Uint8Array) => void) {
  let waiting = new Uint8Array();
  let lastAt = 0;
  return (bytes: Uint8Array): void => {
    const continues = !opens(bytes) && Date.now() - lastAt < PARTS_WITHIN_MS;
    waiting = Uint8Array.of(...(continues ? waiting : []), ...bytes);
    lastAt = Date.now();
    while (lengthOf(waiting) <= waiting.length) {
      const frame = waiting.subarray(0, lengthOf(waiting));
      waiting = waiting.subarray(frame.length);
      onFrame(frame);
    }
  };
}
