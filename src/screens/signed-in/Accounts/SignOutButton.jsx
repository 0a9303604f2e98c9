import Button from "../../../components/primitives/Button";
import { useSignOut } from "./useSignOut";

export default function SignOutButton({ variant = "text" }) {
  const signOut = useSignOut();
  return <Button variant={variant} icon="log-out-outline" label="Sign out" onPress={signOut} />;
}
