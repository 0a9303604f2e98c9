import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";
import ListRow from "../../../components/composites/ListRow";
import Avatar from "../../../components/primitives/Avatar";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Card from "../../../components/primitives/Card";
import { useAccount } from "../../../store/hooks/useAccount";
import { selectAccount } from "../../../store/sessionSlice";

export default function OwnedBusinessCard({ business: { businessId, name, logoUrl } }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isCurrentBusiness = useAccount().businessId === businessId;

  function openBusinessRoute(routeName) {
    if (isCurrentBusiness) navigation.navigate(routeName);
    else dispatch(selectAccount({ businessId, initialRouteName: routeName }));
  }

  return (
    <Card>
      <ListRow
        padded={false}
        leading={<Avatar square name={name} imageUrl={logoUrl} size={44} />}
        title={name}
        subtitle="You’re the only owner"
      />
      <ButtonRow equal>
        <Button
          variant="tonal"
          label="Add an owner"
          aria-label={`Add an owner to ${name}`}
          onPress={() => openBusinessRoute("Team")}
        />
        <Button
          variant="danger"
          label="Delete"
          aria-label={`Delete ${name}`}
          onPress={() => openBusinessRoute("DeleteBusiness")}
        />
      </ButtonRow>
    </Card>
  );
}
