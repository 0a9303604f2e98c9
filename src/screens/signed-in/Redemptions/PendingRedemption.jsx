import Badge from "../../../components/primitives/Badge";
import Stack from "../../../components/primitives/Stack";
import Strong from "../../../components/primitives/Strong";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { getRecordPath } from "../../../store/queries";
import { spacing } from "../../../utils/theme";
import { useLayout } from "../../../utils/useLayout";
import RedemptionActions from "./RedemptionActions";
import { describeDealUsage } from "./redemptionLabels";
import RedemptionSummary from "./RedemptionSummary";

export default function PendingRedemption({ redemption, showsTerms = false, onDecided }) {
  const { businessId, timeZone } = useAccount();
  const { isLargeText, isNarrow } = useLayout();
  const isStacked = isLargeText || isNarrow;
  const { data: deal } = useDocument(getRecordPath(businessId, "content", redemption.contentId));
  const codeBadge = (
    <Badge label={redemption.code} style={isStacked && { marginTop: spacing.xs }} />
  );

  return (
    <Stack>
      <RedemptionSummary
        padded={false}
        customerName={redemption.customerName}
        contentTitle={deal?.title ?? redemption.contentTitle}
        detail={deal && describeDealUsage(deal, timeZone)}
        action={isStacked ? null : codeBadge}
      >
        {isStacked ? codeBadge : null}
      </RedemptionSummary>
      {showsTerms && deal?.dealTerms ? (
        <Text>
          <Strong>Terms:</Strong> {deal.dealTerms}
        </Text>
      ) : null}
      <RedemptionActions redemption={redemption} onDecided={onDecided} />
    </Stack>
  );
}
