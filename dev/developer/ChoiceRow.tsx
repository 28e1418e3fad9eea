import { Chip, Text } from "@toposcope/app/src/components/ui";
import { spacing } from "@toposcope/app/src/theme";
import { StyleSheet, View } from "react-native";

interface ChoiceRowProps<Value> {
  title: string;
  hint?: string;
  /** By label. */
  options: Record<string, Value>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceRow<const Value>({
  title,
  hint,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <Text variant="row">{title}</Text>
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
      <View style={styles.options}>
        {Object.entries(options).map(([label, option]) => (
          <Chip
            key={label}
            label={label}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
