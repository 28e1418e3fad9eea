import type { CaptureView } from "@toposcope/app/src/services/viewCapture";
import { toRadians } from "@toposcope/shared/geo";
import { toCanvas } from "html-to-image";

export const captureBrowserView: CaptureView = async (view, rotationDeg) => {
  if (!(view instanceof HTMLElement)) throw new Error("view is not a DOM element");

  const source = await toCanvas(view, { pixelRatio: 2 });
  const isSideways = rotationDeg % 180 !== 0;
  const canvas = document.createElement("canvas");
  canvas.width = isSideways ? source.height : source.width;
  canvas.height = isSideways ? source.width : source.height;
  const context = canvas.getContext("2d")!;
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(toRadians(rotationDeg));
  context.drawImage(source, -source.width / 2, -source.height / 2);
  return canvas.toDataURL("image/jpeg");
};
