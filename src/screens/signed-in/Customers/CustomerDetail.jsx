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
  const { data: tally, status: tallyStatus } = useDocument(getTallyPath(businessId, customerId));
  // A missing tally means no referrals, but one that was not loaded says nothing.
  const referralCount = tallyStatus === "ready" ? (tally?.allTimeCount ?? 0) : null;
  // The page changes as soon as an erasure starts, so its progress is kept above both versions.
  const erasure = useEraseCustomer(customerId);

  function renderCustomer(customer) {
    if (customer.mergedIntoId) return <CustomerDetail customerId={customer.mergedIntoId} />;
    if (customer.erased) return <ErasedCustomer customer={customer} erasure={erasure} />;
    return (
      <>
        <CustomerSummary
          customer={customer}
          tally={tally}
          referralCount={referralCount}
          erasure={erasure}
        />
        {erasure.error ? <OperationNotice operation={erasure} /> : null}
        <ContactCard customer={customer} />
        <SentByCard customer={customer} />
        <CustomerHistory
          customerId={customerId}
          firstName={getFirstName(customer.name)}
          referralCount={referralCount}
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
