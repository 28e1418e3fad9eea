import { common } from "./common";
import { finder } from "./finder";
import { layers } from "./layers";
import { map } from "./map";
import { peak } from "./peak";

/** One file per feature. A key starts with its file's name: `t("common.retry")`. */
export const en = {
  common,
  finder,
  layers,
  map,
  peak,
};
