import { filterEmulatorLine } from "../../../scripts/dev/output.js";

test("shows a dev sender's line without the emulator's prefix", () => {
  expect(filterEmulatorLine(">  [sentby] Sign-in code 123456")).toBe(
    "[sentby] Sign-in code 123456",
  );
});

test("shows a logged error as plain text", () => {
  const line = `>  ${JSON.stringify({ severity: "ERROR", message: "Send failed\n    at sendMail" })}`;

  expect(filterEmulatorLine(line)).toBe("Send failed\n    at sendMail");
});

test("hides the emulator's progress lines", () => {
  expect(
    filterEmulatorLine('i  functions: Beginning execution of "us-central1-requestCode"'),
  ).toBeNull();
});
