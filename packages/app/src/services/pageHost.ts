import type { Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface PageHostHandle {
  postMessage: (text: string) => void;
}

/** Props of the component that shows a page of `@toposcope/map`. `usePage` supplies most. */
export interface PageHostProps {
  /** The imported HTML asset. */
  asset: number;
  /** A new value loads the page again, in a new view. */
  instanceId: number;
  ref: Ref<PageHostHandle>;
  onMessage: (text: string) => void;
  /** Called when the page cannot load, or the system ends its process. */
  onTerminate: () => void;
  style?: StyleProp<ViewStyle>;
}
