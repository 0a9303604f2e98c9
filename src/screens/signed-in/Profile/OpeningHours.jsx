import { useController } from "react-hook-form";
import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import { useConfirm } from "../../../components/composites/DialogHost/useConfirm";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import Screen from "../../../components/composites/Screen";
import Button from "../../../components/primitives/Button";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { formatTimeZone } from "../../../utils/timeZones";
import { useOperationForm } from "../../../utils/useOperationForm";
import { SUGGESTED_HOURS } from "./hoursEdits";
import WeekEditor from "./WeekEditor";

export default function OpeningHours({ navigation }) {
  const { business } = useAccount();
  const confirm = useConfirm();
  const operation = useOperation("setOpeningHours");
  const form = useOperationForm({
    operation,
    schema: operationContracts.setOpeningHours.schema,
    defaultValues: { openingHours: business.openingHours ?? SUGGESTED_HOURS },
    successMessage: "Hours saved",
    onSuccess: () => navigation.goBack(),
  });
  // Not `useFormField`: an overlap can span two days, so its message belongs above Save.
  const { field } = useController({ control: form.control, name: "openingHours" });

  function changeHours(openingHours) {
    field.onChange(openingHours);
    form.trigger("openingHours");
  }

  async function removeHours() {
    const isConfirmed = await confirm({
      title: "Remove your hours?",
      message: `The page of ${business.name} will no longer say when you’re open.`,
      confirmLabel: "Remove",
      destructive: true,
    });
    if (!isConfirmed) return;
    // `submitTo` validates the form, so an unsaved overlap is discarded first.
    form.reset();
    await form.submitTo({
      operation,
      toInput: () => ({ openingHours: null }),
      successMessage: "Hours removed",
      onSuccess: () => navigation.goBack(),
    });
  }

  return (
    <Screen
      title="Hours"
      width="form"
      backIcon="close"
      footer={<FormSubmitButton form={form} label="Save" />}
    >
      <Form form={form} gap="md">
        <Text variant="caption" tone="secondary">
          Shown on your page in {formatTimeZone(business.timeZone)}.
        </Text>
        <WeekEditor openingHours={field.value} onChange={changeHours} />
        {business.openingHours ? (
          <Button
            variant="danger"
            label="Remove hours from page"
            disabled={operation.isPending || operation.blocker !== null}
            onPress={removeHours}
          />
        ) : null}
      </Form>
    </Screen>
  );
}
