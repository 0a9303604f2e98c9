import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import IconTile from "../../../components/primitives/IconTile";

/** `consequences` is a list of `{ icon, tone, title, subtitle }`. */
export default function ConsequenceList({ consequences }) {
  return (
    <ListCard>
      {consequences.map(({ icon, tone, title, subtitle }) => (
        <ListRow
          key={title}
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
        />
      ))}
    </ListCard>
  );
}
