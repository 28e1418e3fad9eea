import { act, fireEvent, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { BackHandler, Platform } from "react-native";

import { buildConnectivity } from "../../../testing/buildServices";
import { renderWithServices } from "../../../testing/renderWithServices";
import { showSnackbar } from "../../stores/snackbarStore";
import { Button, ErrorState, RenameDialog, Sheet, Slider, Text } from ".";

afterEach(() => jest.replaceProperty(Platform, "OS", "ios"));

describe("RenameDialog", () => {
  async function submitName(name: string) {
    const onSave = jest.fn();
    await renderWithServices(
      <RenameDialog
        isOpen
        title="Rename"
        initialName=""
        maxLength={10}
        onSave={onSave}
        onCancel={jest.fn()}
      />,
    );
    fireEvent.changeText(screen.getByLabelText("Name"), name);
    fireEvent.press(screen.getByText("Save"));
    return onSave;
  }

  it("saves the trimmed name", async () => {
    expect(await submitName("  Piz Palü  ")).toHaveBeenCalledWith("Piz Palü");
  });

  it.each([
    ["   ", "Enter a name."],
    ["Großglockner", "Use at most 10 characters."],
  ])("refuses %p with the error %p", async (name, expectedError) => {
    expect(await submitName(name)).not.toHaveBeenCalled();
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});

describe("Slider", () => {
  async function incrementFrom(value: number) {
    const onChange = jest.fn();
    await renderWithServices(
      <Slider
        accessibilityLabel="Speed"
        value={value}
        min={0}
        max={1}
        step={0.1}
        onChange={onChange}
      />,
    );
    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    return onChange;
  }

  it("increments by one step for a screen reader", async () => {
    expect(await incrementFrom(0.2)).toHaveBeenCalledWith(0.3);
  });

  it("does not increment past max", async () => {
    expect(await incrementFrom(1)).not.toHaveBeenCalled();
  });
});

describe("ErrorState", () => {
  it.each([
    { code: AxiosError.ERR_NETWORK, isOnline: false, expectedTitle: "You are offline" },
    { code: AxiosError.ERR_NETWORK, isOnline: true, expectedTitle: "No connection" },
    { code: AxiosError.ETIMEDOUT, isOnline: true, expectedTitle: "The connection is too slow" },
  ])(
    "shows $expectedTitle for $code when isOnline is $isOnline",
    async ({ code, isOnline, expectedTitle }) => {
      await renderWithServices(
        <ErrorState error={new AxiosError("", code)} onRetry={jest.fn()} />,
        { connectivity: buildConnectivity(isOnline) },
      );

      expect(screen.getByText(expectedTitle)).toBeVisible();
    },
  );
});

it("disables a Button while it is loading", async () => {
  await renderWithServices(<Button label="Save" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

it("closes a Sheet on Android's back button", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  await renderWithServices(
    <Sheet isOpen onClose={onClose}>
      <Text>Serles</Text>
    </Sheet>,
  );

  for (const [, handleBackPress] of addEventListener.mock.calls) {
    handleBackPress({ type: "hardwareBackPress", timeStamp: 0 });
  }

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("calls onPress when a snackbar's action is pressed", async () => {
  const onPress = jest.fn();
  await renderWithServices(<Text>Routes</Text>);
  act(() => showSnackbar({ message: "Route deleted", action: { label: "Undo", onPress } }));

  fireEvent.press(await screen.findByText("Undo"));

  expect(onPress).toHaveBeenCalledTimes(1);
});
