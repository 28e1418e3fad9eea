import type { SummitPosition } from "@toposcope/shared/panorama";
import { View } from "react-native";

import type { Target } from "../../challenges/challengeStatus";
import { createStyles, radii, shadows } from "../../theme";
import { Icon, Text } from "../ui";

const BADGE_SIZE = 24;
const STEM_HEIGHT = 7;

/** A pin whose stem ends on the summit. */
export function TargetMarker({ target, position }: { target: Target; position: SummitPosition }) {
  const styles = useStyles();
  const isCounted = target.state === "counted";

  return (
    <View
      style={[styles.marker, { left: `${100 * position.x}%`, top: `${100 * position.y}%` }]}
      testID="challenge-marker"
    >
      <View style={[styles.badge, isCounted && styles.countedBadge]}>
        {isCounted ? (
          <Icon name="flag" size={12} color="onPrimary" />
        ) : (
          <Text variant="label" allowFontScaling={false}>
            {target.number}
          </Text>
        )}
      </View>
      <View style={styles.stem} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    position: "absolute",
    alignItems: "center",
    marginLeft: -BADGE_SIZE / 2,
    marginTop: -(BADGE_SIZE + STEM_HEIGHT),
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.onInverse,
    backgroundColor: colors.surface,
    boxShadow: shadows.medium,
  },
  countedBadge: { backgroundColor: colors.primary },
  stem: { width: 2, height: STEM_HEIGHT, backgroundColor: colors.text },
}));
