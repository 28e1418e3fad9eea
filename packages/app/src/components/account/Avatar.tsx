import { View } from "react-native";

import { createStyles, radii } from "../../theme";
import { Icon, Text } from "../ui";

const LARGE_AVATAR_SIZE = 48;

interface AvatarProps {
  /** Omitted for a user who is signed out. */
  displayName?: string;
  /** For another user. */
  isMuted?: boolean;
  size: number;
}

export function Avatar({ displayName = "", isMuted = false, size }: AvatarProps) {
  const styles = useStyles();
  const [initial] = displayName;

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        initial !== undefined && styles.signedIn,
        isMuted && styles.muted,
        { width: size, height: size },
      ]}
    >
      {initial === undefined ? (
        <Icon name="person" size={size / 2} color="success" />
      ) : (
        <Text
          variant={size < LARGE_AVATAR_SIZE ? "control" : "smallTitle"}
          color={isMuted ? "textSecondary" : "onPrimary"}
          allowFontScaling={false}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.successTint,
  },
  signedIn: { backgroundColor: colors.primary },
  muted: { backgroundColor: colors.card },
}));
