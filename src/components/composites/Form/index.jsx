import Stack from "../../primitives/Stack";
import DiscardGuard from "./DiscardGuard";
import { FormContext } from "./FormContext";

export default function Form({ form, confirmDiscard = true, gap = "lg", style, children }) {
  return (
    <FormContext value={form}>
      {confirmDiscard ? <DiscardGuard form={form} /> : null}
      <Stack gap={gap} style={style}>
        {children}
      </Stack>
    </FormContext>
  );
}
