import type { BottomTabBarProps } from "expo-router/js-tabs";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSyncQueue } from "../../hooks/challenges/useSyncQueue";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { useUser } from "../../hooks/useUser";
import { createStyles, spacing, useTheme } from "../../theme";
import { Icon, OfflineIndicator, Text, Touchable, type IconName } from "../ui";

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrowScreen = useIsNarrowScreen();
  const user = useUser();
  const { pendingCount } = useSyncQueue();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <OfflineIndicator pendingCount={user ? pendingCount : 0} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarButtonTestID } = descriptors[route.key]!.options;
          const isSelected = index === state.index;
          const color = isSelected ? "primary" : "caption";

          function selectTab() {
            // Lists scroll to the top on this event.
            navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(route.name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={selectTab}
              style={[styles.tab, isNarrowScreen ? styles.contentWidth : styles.equalWidth]}
              testID={tabBarButtonTestID}
            >
              {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 24 })}
              <Text variant="smallLabel" color={color} numberOfLines={1} allowFontScaling={false}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function createTabIcon(selectedIcon: IconName, unselectedIcon: IconName) {
  return function TabIcon({ focused, size }: { focused: boolean; size: number }) {
    return focused ? (
      <Icon name={selectedIcon} color="primary" size={size} />
    ) : (
      <Icon name={unselectedIcon} color="caption" size={size} />
    );
  };
}

const useStyles = createStyles(({ colors }) => ({
  bar: { backgroundColor: colors.background, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: "row" },
  tab: { alignItems: "center", gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  equalWidth: { flex: 1 },
  // In equal columns on a narrow screen, the longest label would touch the screen's edge.
  contentWidth: { flexGrow: 1, paddingHorizontal: spacing.xs },
}));
