import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { isDownloadActive, type OfflineRegion } from "../../regions/region";
import { ListRow, ProgressBar } from "../ui";
import { RegionStatusIcon } from "./RegionStatusIcon";
import { formatRegionStatus } from "./regionText";

interface RegionRowProps {
  region: OfflineRegion;
  title?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function RegionRow({ region, title = region.name, ...props }: RegionRowProps) {
  const status = formatRegionStatus(region);
  const isActive = isDownloadActive(region);
  const hasProgress = isActive || (region.state === "failed" && region.progress > 0);

  return (
    <ListRow
      title={title}
      subtitle={status}
      leading={<RegionStatusIcon region={region} />}
      testID="region-row"
      {...props}
    >
      {hasProgress && (
        <ProgressBar
          accessibilityLabel={status}
          progress={region.builtFraction === null ? region.progress : undefined}
          color={isActive ? "primary" : "caption"}
          style={styles.progress}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: 6 },
});
