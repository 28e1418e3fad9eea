import { chart } from "./chart";
import { account } from "./account";
import { activities } from "./activities";
import { common } from "./common";
import { finder } from "./finder";
import { gpx } from "./gpx";
import { layers } from "./layers";
import { map } from "./map";
import { peak } from "./peak";
import { planner } from "./planner";
import { routes } from "./routes";
import { tracking } from "./tracking";

/** One file per feature. A key starts with its file's name: `t("common.retry")`. */
export const en = {
  chart,
  account,
  activities,
  common,
  finder,
  gpx,
  layers,
  map,
  peak,
  planner,
  routes,
  tracking,
};
