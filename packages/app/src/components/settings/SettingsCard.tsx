import { Children, Fragment, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Card, Divider, SectionHeading } from "../ui";

/** A titled card with a divider between its children. */
export function SettingsCard({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View>
      <SectionHeading title={title} />
      <Card variant="outlined" style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
