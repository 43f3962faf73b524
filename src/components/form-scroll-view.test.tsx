import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, ScrollView, View } from "react-native";
import { FormScrollView } from "./form-scroll-view";
import { TextField } from "./text-field";

function buildMeasurer(top: number, height: number) {
  return (callback: (...frame: number[]) => void) => callback(0, top, 390, height);
}

/** The form is scrolled by 50 points, and visible from 100 to 400 once the keyboard is open. */
function focusNote(noteTop: number) {
  const scrollFrame = { measureInWindow: buildMeasurer(100, 300) };
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue(scrollFrame);
  jest.mocked(View.prototype.measureInWindow).mockImplementation(buildMeasurer(noteTop, 96));
  render(
    <FormScrollView testID="form">
      <TextField label="Note" multiline />
    </FormScrollView>,
  );
  fireEvent.scroll(screen.getByTestId("form"), { nativeEvent: { contentOffset: { y: 50 } } });
  fireEvent(screen.getByLabelText("Note"), "focus");
  act(() => DeviceEventEmitter.emit("keyboardDidShow", {}));
}

afterEach(() => {
  DeviceEventEmitter.emit("keyboardDidHide", {});
  jest.clearAllMocks();
});

test("scrolls a covered field above the keyboard", () => {
  focusNote(450);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 212 });
});

test("does not scroll for a visible field", () => {
  focusNote(200);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
