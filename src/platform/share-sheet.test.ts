import Share from "react-native-share";
import { shareSheet } from "./share-sheet";

jest.mock("react-native-share", () => ({ open: jest.fn(async () => ({ success: false })) }));

test("shares a PDF with its type, and dismissing is not a failure", async () => {
  await shareSheet.sharePdf("file:///a.pdf");
  expect(Share.open).toHaveBeenLastCalledWith({
    url: "file:///a.pdf",
    type: "application/pdf",
    failOnCancel: false,
  });
});

test("shares text, and dismissing is not a failure", async () => {
  await shareSheet.shareText("Invite");
  expect(Share.open).toHaveBeenLastCalledWith({ message: "Invite", failOnCancel: false });
});
