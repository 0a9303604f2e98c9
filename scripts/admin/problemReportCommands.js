import { writeFile } from "node:fs/promises";
import { resolve } from "node:path";
import { getContacts } from "sentby-functions/contracts/contacts.js";
import { getDocument, queryDocuments } from "sentby-functions/core/documents.js";
import { getUserReference } from "sentby-functions/users/userRecords.js";
import { CommandError } from "../lib/CommandError.js";
import { createLimitOption } from "./arguments.js";
import { printFields, printList } from "./output.js";

function getReportFields(report) {
  return {
    reportId: report.id,
    createdAt: report.createdAt,
    businessId: report.businessId,
    appVersion: report.appVersion,
    screens: report.recentScreens.join(" > "),
    screenshot: report.screenshotUrl ? "yes" : "no",
    text: report.text,
  };
}

async function printReports(services, { limit }) {
  const reports = services.firestore.collection("problemReports");
  const query = reports.orderBy("createdAt", "desc").limit(limit);
  const fieldSets = (await queryDocuments({ services }, query)).map(getReportFields);
  printList(fieldSets, "No problem reports.");
}

async function saveScreenshot(services, report, fileName) {
  if (!report.screenshotUrl) throw new CommandError(`reportId=${report.id} has no screenshot`);
  const { bytes } = await getDocument({ services }, services.firestore.doc(report.screenshotUrl));
  // npm runs scripts in the repository root and passes the operator's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? ".", fileName);
  await writeFile(path, bytes, { flag: "wx" });
  console.log(`Saved the screenshot to ${path}`);
}

async function printReport(services, reportId, { screenshot: fileName }) {
  const scope = { services };
  const report = await getDocument(scope, services.firestore.doc(`problemReports/${reportId}`));
  if (!report) throw new CommandError(`No problem report has reportId=${reportId}`);
  const user = await getDocument(scope, getUserReference(scope, report.userId));
  printFields({
    ...getReportFields(report),
    user: user?.displayName,
    contact: user && getContacts(user).join(", "),
  });
  if (fileName) await saveScreenshot(services, report, fileName);
}

export function addProblemReportCommands(program, createAction) {
  const reports = program.command("reports").description("read problem reports");
  reports
    .command("list")
    .description("list problem reports, newest first")
    .addOption(createLimitOption())
    .action(createAction(printReports));
  reports
    .command("show")
    .description("print one report and who sent it")
    .argument("<reportId>")
    .option("--screenshot <file>", "save its screenshot as a new JPEG file")
    .action(createAction(printReport));
}
