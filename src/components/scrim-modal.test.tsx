import { render } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { ScrimModal } from "./scrim-modal";

test("closes the keyboard, which would cover its buttons", () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");

  render(
    <ScrimModal onClose={jest.fn()} style={null}>
      {null}
    </ScrimModal>,
  );

  expect(dismiss).toHaveBeenCalledTimes(1);
});
