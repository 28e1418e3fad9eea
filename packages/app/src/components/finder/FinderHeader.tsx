import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../theme";
import { CompassTape } from "./scene/CompassTape";
import type { SceneCamera } from "./scene/sceneCamera";

interface FinderHeaderProps extends SceneCamera, Pick<ViewProps, "onLayout"> {
  /** Shown beneath the compass tape. */
  children: ReactNode;
}

export function FinderHeader({ pose, lens, onLayout, children }: FinderHeaderProps) {
  const { top } = useSafeAreaInsets();

  return (
    <View onLayout={onLayout} style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <CompassTape pose={pose} lens={lens} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, pointerEvents: "box-none" },
});
