import type { ComponentProps } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { radii, spacing } from "../../theme";
import { SummitIllustration } from "../illustrations/SummitIllustration";
import { Screen, Text } from "../ui";

/** On a shorter screen the picture would push the field under the keyboard. */
const MIN_ILLUSTRATED_HEIGHT = 820;

interface SignInStepProps extends ComponentProps<typeof Screen> {
  title: string;
  message: string;
}

/** The frame of each sign-in step. */
export function SignInStep({ title, message, children, ...screenProps }: SignInStepProps) {
  const { height, fontScale } = useWindowDimensions();
  const isShortScreen = height < MIN_ILLUSTRATED_HEIGHT * fontScale;

  return (
    <Screen {...screenProps} title={isShortScreen ? title : undefined} testID="sign-in-screen">
      <View style={styles.introduction}>
        {!isShortScreen && (
          <>
            <View aria-hidden style={styles.illustration}>
              <SummitIllustration minSkyHeight={42} />
            </View>
            <Text variant="title" role="heading">
              {title}
            </Text>
          </>
        )}
        <Text>{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  illustration: {
    height: 88,
    marginBottom: spacing.md,
    overflow: "hidden",
    borderRadius: radii.card,
  },
});
