import ListRow from "../../../components/composites/ListRow";
import CheckMark from "../../../components/primitives/CheckMark";

export default function AccountRow({ title, subtitle, isCurrent, ...rowProps }) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={`${title}, ${subtitle}`}
      selected={isCurrent}
      trailing={isCurrent ? <CheckMark checked /> : null}
      chevron={!isCurrent}
      {...rowProps}
    />
  );
}
