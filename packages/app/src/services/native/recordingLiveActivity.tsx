import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import { font, foregroundStyle, monospacedDigit, padding } from "@expo/ui/swift-ui/modifiers";
import { createLiveActivity, type LiveActivityLayout } from "expo-widgets";

import type { LockScreenStatus } from "../lockScreenService";

/** Runs in the widget extension, where only its props and the SwiftUI components exist. */
function RecordingLayout(props: LockScreenStatus): LiveActivityLayout {
  "widget";
  const color = props.isRecording ? "#e11d48" : "#d97706";
  const secondary = foregroundStyle({ type: "hierarchical", style: "secondary" });
  const icon = (
    <Image
      systemName={props.isRecording ? "record.circle" : "pause.circle"}
      color={color}
      size={17}
    />
  );
  const summary = (
    <VStack alignment="leading" spacing={8}>
      <HStack spacing={6}>
        {icon}
        <Text modifiers={[font({ size: 15, weight: "semibold" })]}>
          {props.isRecording && props.instruction ? props.instruction : props.stateLabel}
        </Text>
        <Spacer />
      </HStack>
      <HStack spacing={20}>
        {props.figures.map((figure) => (
          <VStack key={figure.label} alignment="leading">
            <Text modifiers={[font({ size: 22, weight: "bold" }), monospacedDigit()]}>
              {figure.text}
            </Text>
            <Text modifiers={[font({ size: 12 }), secondary]}>{figure.label}</Text>
          </VStack>
        ))}
      </HStack>
    </VStack>
  );

  return {
    banner: <VStack modifiers={[padding({ all: 16 })]}>{summary}</VStack>,
    compactLeading: icon,
    compactTrailing: <Text modifiers={[monospacedDigit()]}>{props.figures[0]?.text}</Text>,
    minimal: icon,
    expandedBottom: summary,
  };
}

export const recordingLiveActivity = createLiveActivity("Recording", RecordingLayout);
