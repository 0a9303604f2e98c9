import { getFirstName } from "sentby-functions/contracts/names.js";
import OperationNotice from "../../../components/composites/OperationNotice";
import QueryBoundary from "../../../components/composites/QueryBoundary";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { getTallyPath } from "../Referrals/queries";
import SentByCard from "../Referrals/SentByCard";
import ContactCard from "./ContactCard";
import CustomerHistory from "./CustomerHistory";
import { MISSING_CUSTOMER_STATE } from "./customerLabels";
import CustomerSummary from "./CustomerSummary";
import ErasedCustomer from "./ErasedCustomer";
import { getCustomerPath } from "./queries";
import { useEraseCustomer } from "./useEraseCustomer";

/** The customer page, for its own screen and for the pane beside a list. */
export default function CustomerDetail({ customerId }) {
  const { businessId } = useAccount();
  const customerQuery = useDocument(getCustomerPath(businessId, customerId));
  const { data: tally } = useDocument(getTallyPath(businessId, customerId));
  // The page changes as soon as an erasure starts, so its progress is kept above both versions.
  const erasure = useEraseCustomer(customerId);

  function renderCustomer(customer) {
    if (customer.mergedIntoId) return <CustomerDetail customerId={customer.mergedIntoId} />;
    if (customer.erased) return <ErasedCustomer customer={customer} erasure={erasure} />;
    return (
      <>
        <CustomerSummary customer={customer} tally={tally} erasure={erasure} />
        {erasure.error ? <OperationNotice operation={erasure} /> : null}
        <ContactCard customer={customer} />
        <SentByCard customer={customer} />
        <CustomerHistory
          customerId={customerId}
          firstName={getFirstName(customer.name)}
          referralCount={tally?.allTimeCount ?? 0}
        />
      </>
    );
  }

  return (
    <QueryBoundary query={customerQuery} missing={MISSING_CUSTOMER_STATE}>
      {renderCustomer}
    </QueryBoundary>
  );
}
