import { SettingsCard } from "@toposcope/app/src/components/settings/SettingsCard";
import { Slider, Text, TextField } from "@toposcope/app/src/components/ui";
import { spacing } from "@toposcope/app/src/theme";
import type { LatLon } from "@toposcope/shared/geo";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { getTruePose } from "../browser/simulatedOrientation";
import { updateSimulator, useSimulatorStore } from "../simulator/simulatorStore";
import { ChoiceRow } from "./ChoiceRow";

export function PositionControls() {
  const gps = useSimulatorStore((state) => state.gps);
  const headingDeg = useSimulatorStore((state) => Math.round(getTruePose(state).azimuthDeg));

  return (
    <SettingsCard title="Position and heading">
      <View style={styles.row}>
        <PositionField />
      </View>
      <View style={styles.row}>
        <Text variant="row">Heading {headingDeg}°</Text>
        <Slider
          accessibilityLabel="Heading"
          min={0}
          max={359}
          step={1}
          value={headingDeg}
          onChange={(azimuthDeg) => updateSimulator({ pose: { azimuthDeg } })}
        />
      </View>
      <ChoiceRow
        title="GPS"
        options={{ Available: "available", Searching: "searching", Disabled: "disabled" }}
        value={gps}
        onChange={(value) => updateSimulator({ gps: value })}
      />
    </SettingsCard>
  );
}

function PositionField() {
  const position = useSimulatorStore((state) => state.position);
  const [text, setText] = useState(position ? `${position.lat}, ${position.lon}` : "");
  const isInvalid = text !== "" && !parsePosition(text);

  function changeText(nextText: string) {
    setText(nextText);
    updateSimulator({ position: parsePosition(nextText) });
  }

  return (
    <TextField
      label="Latitude, longitude"
      placeholder="The server's first view"
      error={isInvalid ? "Enter degrees, such as 47.312, 11.384." : undefined}
      keyboardType="numbers-and-punctuation"
      value={text}
      onChangeText={changeText}
    />
  );
}

function parsePosition(text: string): LatLon | null {
  const [lat = NaN, lon = NaN] = text.split(",").map(parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
