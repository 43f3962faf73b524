import { setPlatform } from "../../test/native-platform";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { DatePicker } from "./date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  title: "Birth date",
  value: "2020-03-07",
  maximumDate: "2026-01-10",
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

describe("on Android", () => {
  beforeEach(() => {
    setPlatform("android");
    render(<DatePicker {...props} />);
  });

  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  test("opens at the local date and allows all of the maximum date", () => {
    expect(getDialogOptions()).toMatchObject({
      value: new Date(2020, 2, 7),
      maximumDate: new Date(2026, 0, 10, 23, 59, 59, 999),
    });
  });

  test("confirms the local date through the latest callback, without reopening", () => {
    const onConfirm = jest.fn();
    screen.rerender(<DatePicker {...props} onConfirm={onConfirm} />);
    getDialogOptions().onValueChange({}, new Date(2021, 11, 31, 23, 30));
    expect(onConfirm).toHaveBeenCalledWith("2021-12-31");
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test("cancels when the dialog is dismissed", () => {
    getDialogOptions().onDismiss();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test("closes the dialog on unmount", () => {
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  });
});

describe("on iOS", () => {
  beforeEach(() => {
    render(<DatePicker {...props} />);
    act(() => jest.mocked(DateTimePicker).mock.lastCall[0].onValueChange({}, new Date(2021, 0, 1)));
  });

  test("Done confirms the selected date", async () => {
    await userEvent.press(screen.getByRole("button", { name: "Done" }));
    expect(props.onConfirm.mock.calls).toEqual([["2021-01-01"]]);
  });

  test("Close discards the selected date", async () => {
    await userEvent.press(screen.getByRole("button", { name: "Close" }));
    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
