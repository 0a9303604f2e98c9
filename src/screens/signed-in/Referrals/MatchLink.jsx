import { useNavigation } from "@react-navigation/native";
import Link from "../../../components/primitives/Link";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { styles } from "./styles";

export default function MatchLink({ answer }) {
  const navigation = useNavigation();
  const offlineProps = useOfflineProps();
  return (
    <Link
      {...offlineProps}
      label="Match"
      aria-label={`Match “${answer.referrerText}” to a customer`}
      onPress={() => navigation.push("MatchAnswer", { customerId: answer.customerId })}
      style={styles.matchLink}
    />
  );
}
