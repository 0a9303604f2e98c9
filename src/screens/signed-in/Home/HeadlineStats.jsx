import { useNavigation } from "@react-navigation/native";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import StatRow from "../../../components/composites/StatRow";
import { formatAnswerRate, sumTotals } from "../Insights/monthlySeries";

export default function HeadlineStats({ summary }) {
  const navigation = useNavigation();
  const { reviewCount, average, requests } = sumTotals([summary]);
  const referralCount = summary.recentReferralCount ?? 0;
  if (reviewCount === 0 && referralCount === 0) return null;

  const stats = [
    { value: average?.toFixed(1) ?? "–", label: formatCount(reviewCount, "review"), icon: "star" },
    {
      value: referralCount.toLocaleString("en-US"),
      label: `${referralCount === 1 ? "referral" : "referrals"}, 90\u00A0days`,
    },
    { value: formatAnswerRate(requests), label: "requests answered" },
  ];
  const link = { hint: "Opens Insights", onPress: () => navigation.navigate("Insights") };
  return <StatRow onGradient stats={stats.map((stat) => ({ ...stat, ...link }))} />;
}
