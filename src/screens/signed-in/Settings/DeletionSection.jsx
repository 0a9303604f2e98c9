import { useNavigation } from "@react-navigation/native";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import IconTile from "../../../components/primitives/IconTile";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";

export default function DeletionSection() {
  const navigation = useNavigation();
  const offlineProps = useOfflineProps();
  const { business, isOwner } = useAccount();

  return (
    <ListCard>
      {isOwner ? (
        <ListRow
          chevron
          leading={<IconTile icon="storefront-outline" tone="error" />}
          title={`Delete ${business.name}`}
          titleTone="error"
          onPress={() => navigation.navigate("DeleteBusiness")}
          {...offlineProps}
        />
      ) : null}
      <ListRow
        chevron
        leading={<IconTile icon="trash-outline" tone="error" />}
        title="Delete account"
        titleTone="error"
        onPress={() => navigation.navigate("DeleteAccount")}
        {...offlineProps}
      />
    </ListCard>
  );
}
