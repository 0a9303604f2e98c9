import { Command } from "commander";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { isRefusal } from "sentby-functions/core/refusals.js";
import { systemClock } from "sentby-functions/services/clock.js";
import { addBusinessCommands } from "./businessCommands.js";
import { addGroupCommands } from "./groupCommands.js";
import { addMigrationCommands } from "./migrationCommands.js";
import { cleanOutputText } from "./output.js";
import { addProblemReportCommands } from "./problemReportCommands.js";
import { addReviewCommands } from "./reviewCommands.js";

const CREDENTIALS_HELP = `
Commands run with your own Application Default Credentials:
  gcloud auth application-default login
With FIRESTORE_EMULATOR_HOST set, they run against that emulator instead.`;

const program = new Command("npm run admin --")
  .description("Operator commands for a Sentby project.")
  .option("--project <projectId>", "the Firebase project to act on (required)")
  .configureHelp({ showGlobalOptions: true })
  .addHelpText("after", CREDENTIALS_HELP);

/** Returns a commander action that calls `runAction(services, ...arguments, options)`. */
function createAction(runAction) {
  return async (...actionArguments) => {
    // Checked here because a `requiredOption` would also block the --help of a subcommand.
    const { project: projectId } = program.opts();
    if (!projectId) program.error("error: required option '--project <projectId>' not specified");
    const app = initializeApp({ projectId });
    try {
      await runAction({ firestore: getFirestore(app), clock: systemClock }, ...actionArguments);
    } finally {
      await deleteApp(app);
    }
  };
}

addReviewCommands(program, createAction);
addGroupCommands(program, createAction);
addBusinessCommands(program, createAction);
addProblemReportCommands(program, createAction);
addMigrationCommands(program, createAction);

try {
  await program.parseAsync();
} catch (error) {
  const fieldName = isRefusal(error) && error.details.fieldName;
  console.error(cleanOutputText(`error: ${fieldName ? `${fieldName}: ` : ""}${error.message}`));
  // Exiting at once would drop a refused transaction's rollback, and its locks would last a minute.
  process.exitCode = 1;
}
