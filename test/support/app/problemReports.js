import { screen, userEvent } from "@testing-library/react-native";
import { backend } from "./backend";

export async function submitReportForm(text) {
  await userEvent.press(await screen.findByRole("button", { name: "Report a problem" }));
  await userEvent.paste(await screen.findByLabelText("What went wrong?"), text);
  await userEvent.press(screen.getByRole("button", { name: "Send report" }));
  await screen.findByText(/^Thank you\./);
}

export async function sendProblemReport(text) {
  await userEvent.press(screen.getByRole("button", { name: "Help" }));
  await submitReportForm(text);
}

export async function listProblemReports({ userId }) {
  const reports = await backend.listDocuments("problemReports");
  return reports.filter((report) => report.userId === userId);
}
