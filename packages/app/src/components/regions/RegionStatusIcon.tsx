import { StyleSheet, View } from "react-native";

import type { OfflineRegion } from "../../regions/region";
import { isConnectionFailure } from "../../regions/regionFailure";
import { radii, useTheme, type ColorName } from "../../theme";
import { Icon, type IconName } from "../ui";

const APPEARANCES = {
  queued: { icon: "time-outline", color: "caption", tint: "card" },
  downloading: { icon: "cloud-download-outline", color: "info", tint: "infoTint" },
  ready: { icon: "checkmark-circle", color: "primary", tint: "successTint" },
  failed: { icon: "alert-circle", color: "danger", tint: "dangerTint" },
  paused: { icon: "cloud-offline-outline", color: "warning", tint: "warningTint" },
} satisfies Record<string, { icon: IconName; color: ColorName; tint: ColorName }>;

export function RegionStatusIcon({ region }: { region: OfflineRegion }) {
  const { colors } = useTheme();
  const isPaused = region.state === "failed" && isConnectionFailure(region.failure);
  const { icon, color, tint } = APPEARANCES[isPaused ? "paused" : region.state];

  return (
    <View style={[styles.tile, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
});
