import EmptyState from "../../../components/composites/EmptyState";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import IconTile from "../../../components/primitives/IconTile";

const ASSURANCES = [
  {
    icon: "eye-outline",
    title: "You see a preview first",
    subtitle: "Nothing is saved until you say so",
  },
  {
    icon: "copy-outline",
    title: "Duplicates are skipped",
    subtitle: "Importing twice adds nobody twice",
  },
  {
    icon: "notifications-off-outline",
    title: "Nobody is messaged",
    subtitle: "Opt-outs in the file are kept",
  },
];

export default function ImportIntroduction() {
  return (
    <>
      <EmptyState
        icon="cloud-upload-outline"
        title="Bring your customer list"
        message="A CSV or Excel file from Google Contacts, Outlook, Jobber, Housecall Pro, Square, QuickBooks or your own spreadsheet. Up to 20,000 rows and 5 MB."
      />
      <ListCard>
        {ASSURANCES.map(({ icon, ...texts }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} />} {...texts} />
        ))}
      </ListCard>
    </>
  );
}
