export interface Place {
  x: number;
  y: number;
}

interface Stop extends Place {
  index: number;
}

/** Smaller gains are rounding noise, and chasing them would never end. */
const LEAST_GAIN = 1e-9;
const LONGEST_MOVED_RUN = 3;

/** The walk is open: past its last stop there is nothing to walk to. */
function distance(from: Place | undefined, to: Place | undefined): number {
  if (!from || !to) return 0;
  const dx = from.x - to.x;
  const dy = from.y - to.y;
  return Math.sqrt(dx * dx + dy * dy);
}

export function nearestNeighbour<P extends Place>(places: P[]): P[] {
  const left = new Set(places);
  const walk: P[] = [];
  let here = places[0];
  while (here) {
    walk.push(here);
    left.delete(here);
    let nearest: P | undefined;
    let least = Infinity;
    for (const place of left) {
      const away = distance(here, place);
      if (away < least) [nearest, least] = [place, away];
    }
    here = nearest;
  }
  return walk;
}

/** 2-opt: walks a stretch the other way round where that uncrosses the line. */
function reverseStretches(walk: Stop[]): boolean {
  let shortened = false;
  for (let first = 1; first < walk.length - 1; first++)
    for (let last = first + 1; last < walk.length; last++) {
      const now = distance(walk[first - 1], walk[first]) + distance(walk[last], walk[last + 1]);
      const reversed = distance(walk[first - 1], walk[last]) + distance(walk[first], walk[last + 1]);
      if (now - reversed <= LEAST_GAIN) continue;
      walk.splice(first, last - first + 1, ...walk.slice(first, last + 1).reverse());
      shortened = true;
    }
  return shortened;
}

/** Visits the stops from `first` to `last` at the first point of the walk where they cost less. */
function moveRun(walk: Stop[], first: number, last: number): boolean {
  const [head, tail] = [walk[first], walk[last]];
  const saved =
    distance(walk[first - 1], head) + distance(tail, walk[last + 1]) - distance(walk[first - 1], walk[last + 1]);
  for (let after = 0; after < walk.length; after++) {
    if (after >= first - 1 && after <= last) continue;
    const from = walk[after];
    const to = walk[after + 1];
    const forwards = distance(from, head) + distance(tail, to);
    const backwards = distance(from, tail) + distance(head, to);
    if (saved + distance(from, to) - Math.min(forwards, backwards) <= LEAST_GAIN) continue;
    const run = walk.splice(first, last - first + 1);
    walk.splice(after < first ? after + 1 : after + 1 - run.length, 0, ...(backwards < forwards ? run.reverse() : run));
    return true;
  }
  return false;
}

/** Or-opt: picks up the doors that nearest neighbour left behind. */
function moveRuns(walk: Stop[]): boolean {
  let shortened = false;
  for (let length = 1; length <= LONGEST_MOVED_RUN; length++)
    for (let first = 1; first + length <= walk.length; first++)
      if (moveRun(walk, first, first + length - 1)) shortened = true;
  return shortened;
}

/** The places' indexes in walking order, from the first. Never longer than nearest neighbour. */
export function walkingOrder(places: Place[]): number[] {
  const walk = nearestNeighbour(places.map(({ x, y }, index) => ({ x, y, index })));
  let shortened = true;
  while (shortened) shortened = reverseStretches(walk) || moveRuns(walk);
  return walk.map((stop) => stop.index);
}
