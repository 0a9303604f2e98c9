import { formatPhone } from "sentby-functions/contracts/contacts.js";
import { customerContracts } from "sentby-functions/contracts/operations/customers.js";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormTextField from "../../../components/composites/FormTextField";
import QueryFallback from "../../../components/composites/QueryFallback";
import Screen from "../../../components/composites/Screen";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { useOperationForm } from "../../../utils/useOperationForm";
import ContactConflictSheet from "./ContactConflictSheet";
import { useSaveCustomer } from "./mutations";
import { getCustomerPath } from "./queries";

const EDIT_TITLE = "Edit customer";

function CustomerFormScreen({ customer, initialValues, hideSuccessMessage, onSaved }) {
  const operation = useSaveCustomer(customer);
  const successMessage = customer ? "Changes saved" : "Customer added";
  const form = useOperationForm({
    operation,
    schema: customerContracts.createCustomer.schema,
    defaultValues: {
      name: initialValues?.name ?? "",
      phone: initialValues?.phone ?? "",
      email: initialValues?.email ?? "",
    },
    toInput: (values) => (customer ? { ...values, customerId: customer.id } : values),
    successMessage: hideSuccessMessage ? null : successMessage,
    onSuccess: onSaved,
  });

  // Autofill is off because it would offer the user's own name and contacts.
  return (
    <Screen
      title={customer ? EDIT_TITLE : "New customer"}
      width="form"
      backIcon="close"
      footer={<FormSubmitButton form={form} label={customer ? "Save changes" : "Add customer"} />}
    >
      <Form form={form}>
        <FormTextField
          name="name"
          label="Name"
          kind="name"
          icon="person-outline"
          autoComplete="off"
          autoFocus={!initialValues?.name}
          next="phone"
        />
        <FormTextField
          optional
          name="phone"
          label="Mobile number"
          kind="phone"
          icon="call-outline"
          autoComplete="off"
          next="email"
        />
        <FormTextField
          optional
          name="email"
          label="Email"
          kind="email"
          icon="mail-outline"
          autoComplete="off"
        />
      </Form>
      <Text variant="caption" tone="secondary">
        Only your team sees these details. Without a number or email, you can still ask for a review
        with a QR code.
      </Text>
      {operation.conflict ? (
        <ContactConflictSheet conflict={operation.conflict} isEditing={Boolean(customer)} />
      ) : null}
    </Screen>
  );
}

function EditCustomer({ customerId, ...formProps }) {
  const { businessId, countryCode } = useAccount();
  const customerQuery = useDocument(getCustomerPath(businessId, customerId));
  const customer = customerQuery.data;

  if (!customer || customer.erased) {
    return (
      <Screen title={EDIT_TITLE} width="form" backIcon="close">
        <QueryFallback
          query={customerQuery}
          empty={{ icon: "person-outline", title: "This customer is no longer on file" }}
        />
      </Screen>
    );
  }
  const phone = customer.phone && formatPhone(customer.phone, countryCode);
  return (
    <CustomerFormScreen customer={customer} initialValues={{ ...customer, phone }} {...formProps} />
  );
}

/**
 * With the param `customerId` it edits. Otherwise it adds a customer, starting from `initialValues`
 * (`{ name, phone, email }`). It hands the saved or chosen existing `customerId` to the route named
 * by `returnTo`. Without `returnTo`, an edit goes back and an addition opens the customer's page.
 */
export default function CustomerForm({ navigation, route }) {
  const { customerId, initialValues, returnTo } = route.params ?? {};

  function closeForm(result) {
    const params = { customerId: customerId ?? result.customerId };
    if (returnTo) navigation.popTo(returnTo, params, { merge: true });
    else if (customerId) navigation.goBack();
    else navigation.replace("Customer", params);
  }

  // The `returnTo` screen shows the saved customer, and a snackbar would cover its buttons.
  const formProps = { hideSuccessMessage: Boolean(returnTo), onSaved: closeForm };
  return customerId ? (
    <EditCustomer customerId={customerId} {...formProps} />
  ) : (
    <CustomerFormScreen initialValues={initialValues} {...formProps} />
  );
}
