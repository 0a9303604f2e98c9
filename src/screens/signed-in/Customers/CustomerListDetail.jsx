import ListDetail from "../../../components/composites/ListDetail";
import CustomerDetail from "./CustomerDetail";

const PROMPT = {
  icon: "person-outline",
  title: "Choose a customer",
  message: "See who sent them, who they sent, and their reviews.",
};

/** Shows the page of the customer `selectedId` beside the list in `children` on wide screens. */
export default function CustomerListDetail({ selectedId, children }) {
  const detail = selectedId && <CustomerDetail key={selectedId} customerId={selectedId} />;
  return (
    <ListDetail detail={detail} prompt={PROMPT}>
      {children}
    </ListDetail>
  );
}
