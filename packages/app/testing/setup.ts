// The mocks that these native libraries publish for Jest.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual<object>("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual<object>("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () =>
  jest.requireActual<object>("react-native-worklets/src/mock"),
);

// expo-router's testing library installs Reanimated's mock, which does not implement these.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual<object>("react-native-reanimated/mock"),
  clamp: (value: number, min: number, max: number) => Math.min(Math.max(value, min), max),
  useReducedMotion: () => true,
}));
