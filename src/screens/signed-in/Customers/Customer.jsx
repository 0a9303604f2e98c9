import Screen from "../../../components/composites/Screen";
import CustomerDetail from "./CustomerDetail";

export default function Customer({ route }) {
  const { customerId } = route.params;
  return (
    <Screen title="Customer" width="form">
      <CustomerDetail key={customerId} customerId={customerId} />
    </Screen>
  );
}
