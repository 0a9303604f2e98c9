import { useEffectEvent, useLayoutEffect } from "react";
import { formatPhone } from "sentby-functions/contracts/contacts.js";
import { customerContracts } from "sentby-functions/contracts/operations/customers.js";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import QueryFallback from "../../../components/composites/QueryFallback";
import Screen from "../../../components/composites/Screen";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { useOperationForm } from "../../../utils/useOperationForm";
import ContactConflictSheet from "./ContactConflictSheet";
import CustomerFields from "./CustomerFields";
import { MISSING_CUSTOMER_STATE } from "./customerLabels";
import { useSaveCustomer } from "./mutations";
import { getCustomerPath } from "./queries";

const ADD_TEXTS = { title: "New customer", submit: "Add customer", success: "Customer added" };
const EDIT_TEXTS = { title: "Edit customer", submit: "Save changes", success: "Changes saved" };

function toFormValues({ name, phone, email } = {}) {
  return { name: name ?? "", phone: phone ?? "", email: email ?? "" };
}

/**
 * Keeps `form` equal to the live `customer` until the user edits it. A save replaces every field,
 * so a form that kept an outdated saved copy would undo a teammate's change.
 */
function useCustomerValues(form, customer) {
  const { countryCode } = useAccount();
  const loadValues = useEffectEvent(() => {
    if (!customer || form.isDirty) return;
    const phone = customer.phone && formatPhone(customer.phone, countryCode);
    form.reset(toFormValues({ ...customer, phone }));
  });
  useLayoutEffect(() => loadValues(), [customer]);
}

/**
 * With the param `customerId` it edits. Otherwise it adds a customer, starting from `initialValues`
 * (`{ name, phone, email }`). It hands the saved or chosen existing `customerId` to the route named
 * by `returnTo`. Without `returnTo`, an edit goes back and an addition opens the customer's page.
 */
export default function CustomerForm({ navigation, route }) {
  const { customerId, initialValues, returnTo } = route.params ?? {};
  const { businessId } = useAccount();
  const isEditing = Boolean(customerId);
  const texts = isEditing ? EDIT_TEXTS : ADD_TEXTS;
  const customerQuery = useDocument(isEditing ? getCustomerPath(businessId, customerId) : null);
  const customer = customerQuery.data?.erased ? null : customerQuery.data;
  const hasForm = !isEditing || customer !== null;

  function closeForm(result) {
    const params = { customerId: customerId ?? result.customerId };
    if (returnTo) navigation.popTo(returnTo, params, { merge: true });
    else if (isEditing) navigation.goBack();
    else navigation.replace("Customer", params);
  }

  const operation = useSaveCustomer(customer);
  const form = useOperationForm({
    operation,
    schema: customerContracts.createCustomer.schema,
    defaultValues: toFormValues(initialValues),
    toInput: (values) => (isEditing ? { ...values, customerId } : values),
    // The `returnTo` screen shows the saved customer, so it needs no snackbar.
    successMessage: returnTo ? null : texts.success,
    onSuccess: closeForm,
  });
  useCustomerValues(form, customer);

  return (
    <Screen
      title={texts.title}
      width="form"
      backIcon="close"
      footer={hasForm && <FormSubmitButton form={form} label={texts.submit} />}
    >
      {hasForm ? (
        <Form form={form}>
          <CustomerFields autoFocus={!isEditing && !initialValues?.name} />
          <Text variant="caption" tone="secondary">
            Only your team sees these details. Without a number or email, you can still ask for a
            review with a QR code.
          </Text>
        </Form>
      ) : (
        <QueryFallback query={customerQuery} empty={MISSING_CUSTOMER_STATE} />
      )}
      {operation.conflict ? (
        <ContactConflictSheet conflict={operation.conflict} isEditing={isEditing} />
      ) : null}
    </Screen>
  );
}
