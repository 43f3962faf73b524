import SystemClipboard from "@react-native-clipboard/clipboard";
import { clipboard } from "./clipboard";

jest.mock("@react-native-clipboard/clipboard", () => ({ setString: jest.fn() }));

test("copyText writes to the system clipboard", async () => {
  await clipboard.copyText("ABCD2345");
  expect(SystemClipboard.setString).toHaveBeenCalledWith("ABCD2345");
});
