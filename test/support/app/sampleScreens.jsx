import { z } from "zod";
import Form from "../../../src/components/composites/Form";
import FormSubmitButton from "../../../src/components/composites/FormSubmitButton";
import FormTextField from "../../../src/components/composites/FormTextField";
import Screen from "../../../src/components/composites/Screen";
import Sheet from "../../../src/components/composites/Sheet";
import Button from "../../../src/components/primitives/Button";
import { useRequest } from "../../../src/store/hooks/useRequest";
import { useDisclosure } from "../../../src/utils/useDisclosure";
import { useOperationForm } from "../../../src/utils/useOperationForm";

const schema = z.object({ name: z.string() });

function useNameForm({ saveName = async () => {}, onSuccess } = {}) {
  const operation = useRequest(saveName);
  const form = useOperationForm({ operation, schema, defaultValues: { name: "" }, onSuccess });
  return {
    footer: <FormSubmitButton form={form} label="Save" />,
    fields: (
      <Form form={form}>
        <FormTextField name="name" label="Name" />
      </Form>
    ),
  };
}

export function EmptyScreen() {
  return <Screen title="Empty" />;
}

/** Goes back once `saveName` resolves. */
export function FormScreen({ navigation, saveName }) {
  const { fields, footer } = useNameForm({ saveName, onSuccess: () => navigation.goBack() });
  return (
    <Screen title="Form" footer={footer}>
      {fields}
    </Screen>
  );
}

export function SheetScreen() {
  const sheet = useDisclosure();
  const { fields, footer } = useNameForm();
  return (
    <Screen title="Profile">
      <Button label="Rename" onPress={sheet.open} />
      <Sheet visible={sheet.isOpen} title="Your name" footer={footer} onClose={sheet.close}>
        {fields}
      </Sheet>
    </Screen>
  );
}
