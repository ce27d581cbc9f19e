import type { Box, Point, Size } from './geometry';

const GAP = 11;
const MARK = 6;

const overlap = (a: Box, b: Box) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

function spotsAround({ x, y, width, height }: Box): Box[] {
  const [right, middle, left] = [x + GAP, x - width / 2, x - GAP - width];
  const [above, level, below] = [y - GAP - height, y - height / 2, y + GAP];
  return [
    { x: right, y: level },
    { x: left, y: level },
    ...[above, below].flatMap((top) =>
      [middle, x - GAP, x + GAP - width].map((start) => ({ x: start, y: top })),
    ),
  ].map((corner) => ({ ...corner, width, height }));
}

/**
 * Finds each label a spot beside its point: inside the frame, off the other labels and points, and
 * over as little of the line as it can. Earlier labels choose first; one with no room gets none.
 */
export function placeLabels(
  labels: readonly Box[],
  frame: Size,
  line: readonly Point[],
  reserved: readonly Box[] = [],
) {
  const marks = labels.map(({ x, y }) => ({
    x: x - MARK,
    y: y - MARK,
    width: 2 * MARK,
    height: 2 * MARK,
  }));
  const taken = [...reserved, ...marks];
  const isInside = ({ x, y, width, height }: Box) =>
    x >= 0 && y >= 0 && x + width <= frame.width && y + height <= frame.height;
  const dotAt = (point: Point) => ({ ...point, width: 0, height: 0 });
  const lineUnder = (spot: Box) => line.filter((point) => overlap(spot, dotAt(point))).length;

  return labels.map((label) => {
    if (!isInside(dotAt(label))) return undefined;
    const [best] = spotsAround(label)
      .filter((spot) => isInside(spot) && !taken.some((other) => overlap(spot, other)))
      .map((spot) => ({ spot, hidden: lineUnder(spot) }))
      .sort((a, b) => a.hidden - b.hidden);
    if (best) taken.push(best.spot);
    return best?.spot;
  });
}
