import type { PropsWithChildren } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

const NOTCHED_PHONE_MIN_HEIGHT = 750;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Supplies the insets of a phone of the window's size, so that the preview has its layout. */
export function SimulatedSafeAreaProvider({ children }: PropsWithChildren) {
  const { height } = useWindowDimensions();
  const insets = height >= NOTCHED_PHONE_MIN_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;

  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
