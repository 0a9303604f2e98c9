import { useDispatch } from "react-redux";
import { deletionContracts } from "sentby-functions/contracts/operations/deletion.js";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormTextField from "../../../components/composites/FormTextField";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import Button from "../../../components/primitives/Button";
import Notice from "../../../components/primitives/Notice";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { forgetBusiness } from "../../../store/sessionSlice";
import { useOperationForm } from "../../../utils/useOperationForm";
import ConsequenceList from "./ConsequenceList";

const STATUSES_WITHOUT_PLAN = ["none", "canceled"];

const CONSEQUENCES = [
  {
    icon: "trash-outline",
    tone: "error",
    title: "Everything is deleted",
    subtitle: "Customers, reviews, posts and photos",
  },
  {
    icon: "globe-outline",
    tone: "error",
    title: "Your page goes offline",
    subtitle: "Sent links and deal codes stop working",
  },
  {
    icon: "people-outline",
    tone: "error",
    title: "Your team loses access",
    subtitle: "Everyone keeps their own Sentby account",
  },
];

export default function DeleteBusiness({ navigation }) {
  const dispatch = useDispatch();
  const { businessId, business } = useAccount();
  const form = useOperationForm({
    operation: useOperation("deleteBusiness"),
    schema: deletionContracts.deleteBusiness.schema,
    defaultValues: { confirmationName: "" },
    successMessage: `${business.name} was deleted`,
    onSuccess: () => dispatch(forgetBusiness(businessId)),
  });

  return (
    <Screen
      title="Delete business"
      width="form"
      footer={
        <FormSubmitButton form={form} variant="destructive" label="Delete business forever" />
      }
    >
      {STATUSES_WITHOUT_PLAN.includes(business.subscriptionStatus) ? null : (
        <Notice
          tone="warning"
          icon="card-outline"
          title="Cancel your plan first"
          message="Deleting the business doesn’t cancel its plan. You’ll be charged until you cancel."
          action={{
            label: "View subscription",
            onPress: () => navigation.navigate("Subscription"),
          }}
        />
      )}
      <Section title="This can’t be undone">
        <ConsequenceList consequences={CONSEQUENCES} />
        <Button
          variant="tonal"
          icon="share-outline"
          label="Export your data first"
          onPress={() => navigation.navigate("ExportData")}
        />
      </Section>
      <Form form={form} confirmDiscard={false}>
        <FormTextField
          name="confirmationName"
          label={`Type “${business.name}” to confirm`}
          autoCorrect={false}
          autoComplete="off"
          // The return key only closes the keyboard: deleting takes a press of the button.
          onSubmitEditing={undefined}
        />
      </Form>
    </Screen>
  );
}
