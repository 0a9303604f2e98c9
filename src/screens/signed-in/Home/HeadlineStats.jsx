import { useNavigation } from "@react-navigation/native";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import { summarizeRatings } from "sentby-functions/contracts/ratings.js";
import StatRow from "../../../components/composites/StatRow";

function formatAnswerRate(requestCounts = {}) {
  const sumStage = (stageName) =>
    Object.values(requestCounts).reduce((sum, counts) => sum + (counts[stageName] ?? 0), 0);
  const sentCount = sumStage("sent");
  return sentCount === 0 ? "–" : `${Math.round((100 * sumStage("answered")) / sentCount)}%`;
}

export default function HeadlineStats({ summary }) {
  const navigation = useNavigation();
  const { reviewCount, average } = summarizeRatings(summary.starCounts);
  const referralCount = summary.recentReferralCount ?? 0;
  if (reviewCount === 0 && referralCount === 0) return null;

  const stats = [
    { value: average?.toFixed(1) ?? "–", label: formatCount(reviewCount, "review"), icon: "star" },
    { value: referralCount, label: `${referralCount === 1 ? "referral" : "referrals"}, 90 days` },
    { value: formatAnswerRate(summary.requestCounts), label: "requests answered" },
  ];
  const link = { hint: "Opens Insights", onPress: () => navigation.navigate("Insights") };
  return <StatRow onGradient stats={stats.map((stat) => ({ ...stat, ...link }))} />;
}
