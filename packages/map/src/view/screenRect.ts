import type { ScreenPoint, ScreenRect } from "../mapProtocol";

export function expandRect({ x, y, width, height }: ScreenRect, margin: number): ScreenRect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function intersectsRect(first: ScreenRect, second: ScreenRect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function containsPoint(rect: ScreenRect, { x, y }: ScreenPoint): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function containsRect(outer: ScreenRect, inner: ScreenRect): boolean {
  const bottomRight = { x: inner.x + inner.width, y: inner.y + inner.height };
  return containsPoint(outer, inner) && containsPoint(outer, bottomRight);
}
