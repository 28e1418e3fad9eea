import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../theme";
import { Icon, Text, type IconName } from "../ui";

interface IconNoteProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
  testID?: string;
}

export function IconNote({ icon, iconColor = "caption", text, testID }: IconNoteProps) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={15} color={iconColor} />
      <Text variant="caption" color="textSecondary" style={styles.text} testID={testID}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  text: { flexShrink: 1 },
});
