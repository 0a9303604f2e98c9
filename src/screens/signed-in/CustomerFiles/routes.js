import ExportData from "./ExportData";
import ImportCustomers from "./ImportCustomers";

export const customerFileRoutes = [
  {
    name: "ImportCustomers",
    component: ImportCustomers,
    areas: ["business"],
    help: {
      title: "Importing customers",
      steps: [
        "Export your list from the app you use now, as a CSV or Excel (.xlsx) file, and choose it here.",
        "Check the preview. If a column wasn’t recognized, tap it under Columns and say what it holds.",
        "Tap Import. Someone with the same name and phone or email as a customer you have is skipped.",
        "To add rows that were left out, fix them in the file and import it again.",
      ],
    },
  },
  {
    name: "ExportData",
    component: ExportData,
    areas: ["business"],
    help: {
      title: "Exporting your data",
      steps: [
        "Tap Export, then choose where to save or send the file.",
        "The reviews file includes text that you haven’t approved, so share it with care.",
        "Only an owner can export.",
      ],
    },
  },
];
