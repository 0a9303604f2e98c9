import { getContactType } from "sentby-functions/contracts/contacts.js";
import CodeEntry from "../../../components/composites/CodeEntry";
import { useRequestCode, useVerifyCode } from "./mutations";
import SentCodeText from "./SentCodeText";
import SignInLayout from "./SignInLayout";

const TITLES = { email: "Check your email", phone: "Check your texts" };

export default function VerifyCode({ route }) {
  const { contact } = route.params;
  const verification = useVerifyCode();
  const delivery = useRequestCode();
  return (
    <SignInLayout
      title={TITLES[getContactType(contact)]}
      description={<SentCodeText contact={contact} />}
    >
      <CodeEntry
        verification={verification}
        delivery={delivery}
        resendInput={{ contact }}
        submitLabel="Sign in"
        onVerify={(code) => verification.execute({ contact, code })}
      />
    </SignInLayout>
  );
}
