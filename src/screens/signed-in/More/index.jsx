import { useNavigation } from "@react-navigation/native";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import Columns from "../../../components/composites/Columns";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import Screen from "../../../components/composites/Screen";
import Badge from "../../../components/primitives/Badge";
import IconTile from "../../../components/primitives/IconTile";
import { useAccount } from "../../../store/hooks/useAccount";
import { useSummary } from "../../../store/hooks/useSummary";

function listMenuGroups({ summary, hasActiveSubscription }) {
  const { customerCount, pendingRedemptionCount } = summary;
  return [
    [
      {
        routeName: "Customers",
        title: "Customers",
        subtitle: customerCount > 0 ? formatCount(customerCount, "customer") : "Add or import",
        icon: "people-outline",
      },
      {
        routeName: "Redemptions",
        title: "Redemptions",
        subtitle: pendingRedemptionCount > 0 ? "Waiting for you" : "Confirm a deal",
        icon: "ticket-outline",
        tone: "success",
        badgeLabel: pendingRedemptionCount > 0 && String(pendingRedemptionCount),
      },
      {
        routeName: "Insights",
        title: "Insights",
        subtitle: "Reviews and referrals by month",
        icon: "stats-chart-outline",
        tone: "warning",
      },
    ],
    [
      {
        routeName: "Team",
        title: "Team",
        subtitle: "Members and permissions",
        icon: "id-card-outline",
      },
      {
        routeName: "Groups",
        title: "Groups",
        subtitle: "Chambers and business groups",
        icon: "business-outline",
        tone: "success",
      },
      {
        routeName: "BusinessProfile",
        title: "Business profile",
        subtitle: "Your public page and hours",
        icon: "storefront-outline",
        tone: "warning",
      },
    ],
    [
      {
        routeName: "Subscription",
        title: "Subscription",
        subtitle: "Your plan and billing",
        icon: "card-outline",
        tone: "neutral",
        badgeLabel: !hasActiveSubscription && "Not active",
      },
      {
        routeName: "Settings",
        title: "Settings",
        subtitle: "Sign-in, notifications, appearance",
        icon: "settings-outline",
        tone: "neutral",
      },
    ],
  ];
}

function MenuCard({ items }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {items.map(({ routeName, title, subtitle, icon, tone, badgeLabel }) => (
        <ListRow
          key={routeName}
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
          trailing={badgeLabel ? <Badge label={badgeLabel} tone="warning" /> : null}
          chevron
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ListCard>
  );
}

export default function More() {
  const { hasActiveSubscription } = useAccount();
  const { data: summary } = useSummary();
  const [customerItems, businessItems, accountItems] = listMenuGroups({
    summary,
    hasActiveSubscription,
  });

  return (
    <Screen title="More" width="full">
      <Columns>
        <MenuCard items={customerItems} />
        <MenuCard items={businessItems} />
      </Columns>
      <MenuCard items={accountItems} />
    </Screen>
  );
}
