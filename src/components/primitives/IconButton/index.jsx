import Button from "../Button";

export default function IconButton({ variant = "plain", ...buttonProps }) {
  return <Button hideLabel variant={variant} {...buttonProps} />;
}
