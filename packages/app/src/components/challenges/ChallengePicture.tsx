import { AERIAL_VIEW_ASPECT_RATIO, type AerialView } from "@toposcope/shared/panorama";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import type { Target } from "../../challenges/challengeStatus";
import { useAerialView } from "../../hooks/challenges/useAerialView";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { useTheme } from "../../theme";
import { skyColors } from "../finder/scene/sceneColors";
import { VerticalGradient } from "../finder/scene/VerticalGradient";
import { RidgeIllustration, Spinner } from "../ui";
import { TargetMarker } from "./TargetMarker";

const FADE_IN_DURATION_MS = 300;

/** The targets seen from the air, fading into the card below. Without terrain, an illustration. */
export function ChallengePicture({ targets }: { targets: Target[] }) {
  const { colors } = useTheme();
  const [{ height }, handleLayout] = useLayoutSize();
  const { data: view, isPending } = useAerialView(targets.map(({ peak }) => peak));

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.picture}>
      {view || isPending ? (
        <Landscape view={view} height={height} />
      ) : (
        <RidgeIllustration style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.fade}>
        <VerticalGradient
          height={height}
          stops={[
            { offset: 0.64, color: colors.inverse, opacity: 0 },
            { offset: 0.76, color: colors.inverse, opacity: 0.25 },
            { offset: 0.9, color: colors.inverse, opacity: 0.8 },
            { offset: 0.99, color: colors.inverse },
          ]}
        />
      </View>
      {isPending && (
        <View testID="challenge-picture-loading">
          <Spinner color="inverse" />
        </View>
      )}
      {targets.map((target) => {
        const position = view?.positions.find(({ id }) => id === target.peak.id);
        return position && <TargetMarker key={target.number} target={target} position={position} />;
      })}
    </View>
  );
}

function Landscape({ view, height }: { view?: AerialView | null; height: number }) {
  const sky = skyColors[useTheme().isDark ? "dark" : "light"];

  return (
    <View style={StyleSheet.absoluteFill}>
      <VerticalGradient
        height={height}
        stops={[
          { offset: 0, color: sky.zenith },
          { offset: 0.18, color: sky.middle },
          { offset: 0.32, color: sky.horizon },
          { offset: 0.42, color: sky.ground },
        ]}
      />
      <Image source={view?.uri} transition={FADE_IN_DURATION_MS} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: sky.tint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: AERIAL_VIEW_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
  },
  // The overlap hides the image's last row where the height is fractional.
  fade: { position: "absolute", left: 0, right: 0, bottom: -1 },
});
