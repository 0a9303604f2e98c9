import Button from "../../primitives/Button";

/** A Button that follows a `useOperation` result: busy while it runs, disabled while blocked. */
export default function OperationButton({ operation, disabled = false, hint, ...buttonProps }) {
  return (
    <Button
      loading={operation.isPending}
      disabled={disabled || Boolean(operation.blocker)}
      hint={operation.blocker?.message ?? hint}
      {...buttonProps}
    />
  );
}
