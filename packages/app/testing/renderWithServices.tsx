import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { AppProviders } from "../src/providers/AppProviders";
import { LayoutProviders } from "../src/providers/LayoutProviders";
import type { Services } from "../src/services/services";
import { buildServices } from "./buildServices";

afterEach(() => AsyncStorage.clear());

/**
 * Renders `element` as the focused screen of a started app. `renderRouter` enables Jest's fake
 * timers, which `findBy…` and `waitFor` advance.
 */
export async function renderWithServices(
  element: ReactElement,
  overrides: Partial<Services> = {},
): Promise<void> {
  const services = buildServices(overrides);
  const TestScreen = () => (
    <LayoutProviders>
      <View testID="test-screen">{element}</View>
    </LayoutProviders>
  );

  renderRouter(
    { index: TestScreen },
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <AppProviders services={services}>{children}</AppProviders>
      ),
    },
  );
  await screen.findByTestId("test-screen", { includeHiddenElements: true });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Resolves to an object whose `current` is the latest result of `useHook`. */
export async function renderHookWithServices<Result>(
  useHook: () => Result,
  overrides: Partial<Services> = {},
) {
  const results: Result[] = [];
  function HookHost() {
    results.push(useHook());
    return null;
  }

  await renderWithServices(<HookHost />, overrides);
  return {
    get current() {
      return results.at(-1)!;
    },
  };
}
