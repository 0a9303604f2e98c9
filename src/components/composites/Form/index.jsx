import Stack from "../../primitives/Stack";
import DiscardGuard from "./DiscardGuard";
import { FormContext } from "./FormContext";

export default function Form({ form, confirmDiscard = true, gap = "lg", children }) {
  return (
    <FormContext value={form}>
      {confirmDiscard ? <DiscardGuard form={form} /> : null}
      <Stack gap={gap}>{children}</Stack>
    </FormContext>
  );
}
