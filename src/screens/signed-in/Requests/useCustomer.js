import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { getCustomerPath } from "../Customers/queries";

/** Returns the live customer, or null without `customerId`, while loading, or once erased. */
export function useCustomer(customerId) {
  const { businessId } = useAccount();
  const { data: customer } = useDocument(
    customerId ? getCustomerPath(businessId, customerId) : null,
  );
  return customer?.erased ? null : customer;
}
