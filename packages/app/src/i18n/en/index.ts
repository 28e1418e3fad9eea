import { account } from "./account";
import { activities } from "./activities";
import { cableCar } from "./cableCar";
import { challenges } from "./challenges";
import { chart } from "./chart";
import { common } from "./common";
import { details } from "./details";
import { finder } from "./finder";
import { flyover } from "./flyover";
import { forecast } from "./forecast";
import { gpx } from "./gpx";
import { hut } from "./hut";
import { layers } from "./layers";
import { legal } from "./legal";
import { map } from "./map";
import { onboarding } from "./onboarding";
import { paywall } from "./paywall";
import { peak } from "./peak";
import { planner } from "./planner";
import { point } from "./point";
import { regions } from "./regions";
import { routes } from "./routes";
import { search } from "./search";
import { settings } from "./settings";
import { signIn } from "./signIn";
import { tracking } from "./tracking";

/** One file per feature. A key starts with its file's name: `t("common.retry")`. */
export const en = {
  account,
  activities,
  cableCar,
  challenges,
  chart,
  common,
  details,
  finder,
  flyover,
  forecast,
  gpx,
  hut,
  layers,
  legal,
  map,
  onboarding,
  paywall,
  peak,
  planner,
  point,
  regions,
  routes,
  search,
  settings,
  signIn,
  tracking,
};
