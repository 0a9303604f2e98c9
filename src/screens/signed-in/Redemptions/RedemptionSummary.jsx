import ListRow from "../../../components/composites/ListRow";
import Avatar from "../../../components/primitives/Avatar";
import Text from "../../../components/primitives/Text";

export default function RedemptionSummary({
  customerName,
  contentTitle,
  detail,
  children,
  ...rowProps
}) {
  const captions = (
    <>
      <Text variant="caption" tone="secondary">
        {contentTitle}
      </Text>
      {detail ? (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      ) : null}
      {children}
    </>
  );
  return (
    <ListRow
      leading={<Avatar name={customerName} />}
      title={customerName}
      subtitle={captions}
      {...rowProps}
    />
  );
}
