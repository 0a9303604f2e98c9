import { useDispatch } from "react-redux";
import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import Screen from "../../../components/composites/Screen";
import { useServices } from "../../../services/ServicesContext";
import { useOperation } from "../../../store/hooks/useOperation";
import { selectAccount } from "../../../store/sessionSlice";
import { useOperationForm } from "../../../utils/useOperationForm";
import BusinessFields from "./BusinessFields";

function toInput({ logo, ...values }) {
  return { ...values, logoBase64: logo?.base64 };
}

export default function CreateBusiness() {
  const dispatch = useDispatch();
  const { locale } = useServices();
  const form = useOperationForm({
    operation: useOperation("createBusiness"),
    schema: operationContracts.createBusiness.schema,
    defaultValues: {
      name: "",
      category: null,
      phone: "",
      serviceArea: null,
      townName: null,
      timeZone: locale.getTimeZone(),
      countryCode: locale.getCountryCode(),
      address: "",
      logo: null,
    },
    toInput,
    successMessage: "Business created",
    onSuccess: ({ businessId }) =>
      dispatch(selectAccount({ businessId, initialRouteName: "Subscription" })),
  });

  return (
    <Screen
      title="New business"
      width="form"
      backIcon="close"
      footer={<FormSubmitButton form={form} label="Create business" />}
    >
      <Form form={form}>
        <BusinessFields />
      </Form>
    </Screen>
  );
}
