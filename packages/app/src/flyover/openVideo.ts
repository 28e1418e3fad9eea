import { router } from "expo-router";

import type { FlyoverExport } from "../db/user/flyoverExports";

export function openVideo({ id, title }: FlyoverExport): void {
  router.push({ pathname: "/flyover/video", params: { exportId: id, title } });
}
