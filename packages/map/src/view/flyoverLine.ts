import type { FlyoverPoint } from "@toposcope/shared/api";
import { getLinePointAt } from "@toposcope/shared/flyover";
import { toMercator } from "@toposcope/shared/geo";

import type { Scene } from "../labels/scene";
import type { MapFlyover, ScreenPoint } from "../mapProtocol";

const SVG_NAMESPACE = "http://www.w3.org/2000/svg";
/** A line of sight takes many samples, so one test serves this many consecutive points. */
const POINTS_PER_SIGHT_TEST = 8;
/** The class names of the paths of each part, from the bottom. */
const PATH_CLASSES = {
  ahead: ["ahead-casing", "ahead"],
  travelled: ["travelled-casing", "travelled"],
  ends: ["end-casing", "end"],
  marker: ["marker-halo", "marker-casing", "marker-core"],
};

function formatPoint({ x, y }: ScreenPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data without the gaps and the hidden stretches. `firstIndex` is in the line. */
function traceLine(points: FlyoverPoint[], firstIndex: number, scene: Scene): string {
  let data = "";
  let isHidden = false;
  let previous: FlyoverPoint | null = null;
  for (const [offset, point] of points.entries()) {
    const position = toMercator(point);
    if ((firstIndex + offset) % POINTS_PER_SIGHT_TEST === 0)
      isHidden = scene.isBehindTerrain(position);
    const screenPoint = isHidden ? null : scene.projectPoint(position);
    const isConnected = previous !== null && point.distanceM > previous.distanceM;
    if (screenPoint) data += (isConnected ? "L" : "M") + formatPoint(screenPoint);
    previous = screenPoint && point;
  }
  return data;
}

/** Returns SVG subpaths of no length, which draw their round caps. */
function traceDots(points: FlyoverPoint[], scene: Scene): string {
  return points
    .map((point) => scene.projectPoint(toMercator(point)))
    .map((screenPoint) => (screenPoint ? `M${formatPoint(screenPoint)}h0` : ""))
    .join("");
}

/** Draws the growing line above the canvas: a map layer would redraw the terrain's textures each frame. */
export class FlyoverLine {
  private readonly svg = document.createElementNS(SVG_NAMESPACE, "svg");

  constructor(canvas: HTMLCanvasElement) {
    for (const className of Object.values(PATH_CLASSES).flat()) {
      this.svg
        .appendChild(document.createElementNS(SVG_NAMESPACE, "path"))
        .classList.add(className);
    }
    canvas.after(this.svg);
  }

  drawLine({ path: { line }, lineStyle }: MapFlyover, progress: number, scene: Scene): void {
    const marker = getLinePointAt(line, progress);
    const ends = [line[0]!, line.at(-1)!].filter((end) => !scene.isBehindTerrain(toMercator(end)));
    const index = Math.floor(progress * (line.length - 1));

    this.svg.setAttribute("class", `flyover ${lineStyle}`);
    this.setPathData("ahead", traceLine([marker, ...line.slice(index + 1)], index, scene));
    this.setPathData("travelled", traceLine([...line.slice(0, index + 1), marker], 0, scene));
    this.setPathData("ends", traceDots(ends, scene));
    this.setPathData("marker", traceDots([marker], scene));
  }

  private setPathData(part: keyof typeof PATH_CLASSES, data: string): void {
    for (const className of PATH_CLASSES[part]) {
      this.svg.querySelector(`.${className}`)!.setAttribute("d", data);
    }
  }
}
