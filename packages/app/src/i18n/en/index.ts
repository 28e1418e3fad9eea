import { common } from "./common";

/** One file per feature. A key starts with its file's name: `t("common.retry")`. */
export const en = {
  common,
};
