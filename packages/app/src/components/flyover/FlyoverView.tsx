import { useMemo, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { FlyoverSubject } from "../../hooks/flyover/useFlyoverSubject";
import { usePlayback } from "../../hooks/flyover/usePlayback";
import { useFormat } from "../../hooks/useFormat";
import { useMapLayers } from "../../stores/mapStore";
import { createStyles, radii, shadows, sizes, spacing } from "../../theme";
import {
  createCamera,
  MapOverlay,
  MapPlaceholder,
  MapStatusBanner,
  TerrainMap,
  useMapSnapshot,
} from "../map";
import { FontScaleLimit, Skeleton, StatRow } from "../ui";
import { ExportControls } from "./ExportControls";
import { FlyoverHeader } from "./FlyoverHeader";
import { PlaybackControls } from "./PlaybackControls";

/** These overlays mean nothing without their legends, for which the screen has no room. */
const HIDDEN_LAYERS = { steepness: false, snowDepth: false };

export function FlyoverView({ subject }: { subject: FlyoverSubject }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const layers = useMapLayers();
  const { path, lineStyle } = subject;
  const playback = usePlayback(path.durationS);
  const flyover = useMemo(() => ({ path, lineStyle }), [lineStyle, path]);
  const distance = format.distance(path.line.at(-1)!.distanceM);
  const headerHeight = insets.top + spacing.sm + sizes.mapButton;
  const subtitle = `${t(`flyover.kinds.${subject.kind}`)} · ${distance.text}`;

  return (
    <View style={styles.screen} testID="flyover-screen">
      <TerrainMap
        is3d
        layers={{ ...layers, ...HIDDEN_LAYERS }}
        initialCamera={createCamera(path.keyframes[0]!)}
        padding={{ top: headerHeight, bottom: radii.sheet }}
        flyover={flyover}
        flyoverClock={playback.clock}
        onIdle={isMotionReduced ? undefined : playback.startOnce}
      >
        <MapOverlay style={[styles.status, { top: headerHeight + spacing.sm }]}>
          <MissingTilesBanner />
        </MapOverlay>
      </TerrainMap>
      <FlyoverHeader title={subject.title} subtitle={subtitle} />
      <Panel>
        <PlaybackControls path={path} playback={playback} />
        <ExportControls subject={subject} subtitle={subtitle} />
      </Panel>
    </View>
  );
}

/** The banner's other states offer to move the camera, which the flyover controls. */
function MissingTilesBanner() {
  const hasFailedTiles = useMapSnapshot((snapshot) => snapshot.status?.hasFailedTiles);
  return hasFailedTiles ? <MapStatusBanner /> : null;
}

export function FlyoverSkeleton() {
  const styles = useStyles();

  return (
    <View style={styles.screen} testID="flyover-loading">
      <View style={styles.screen}>
        <MapPlaceholder />
      </View>
      <FlyoverHeader />
      <Panel>
        <StatRow>
          <Skeleton width={76} height={46} />
          <Skeleton width={76} height={46} />
          <Skeleton width={76} height={46} />
        </StatRow>
        <Skeleton height={spacing.sm} style={styles.scrubberSkeleton} />
        <Skeleton height={sizes.button} radius={radii.pill} />
      </Panel>
    </View>
  );
}

function Panel({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1 },
  status: { position: "absolute", left: spacing.lg, right: spacing.lg },
  panel: {
    gap: spacing.sm,
    marginTop: -radii.sheet,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.high,
  },
  scrubberSkeleton: { marginVertical: spacing.screen },
}));
