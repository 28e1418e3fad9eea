import { View } from "react-native";

import { createStyles, radii } from "../../theme";
import { Icon, Text } from "../ui";

const LARGE_AVATAR_SIZE = 48;

interface AvatarProps {
  /** Omitted for a user who is signed out. */
  displayName?: string;
  size: number;
}

export function Avatar({ displayName = "", size }: AvatarProps) {
  const styles = useStyles();
  const [initial] = displayName;

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        initial !== undefined && styles.signedIn,
        { width: size, height: size },
      ]}
    >
      {initial === undefined ? (
        <Icon name="person" size={size / 2} color="success" />
      ) : (
        <Text
          variant={size < LARGE_AVATAR_SIZE ? "control" : "smallTitle"}
          color="onPrimary"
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
}));
