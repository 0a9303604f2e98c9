import { useState } from "react";
import { CODE_LENGTH } from "sentby-functions/contracts/oneTimeCodes.js";
import CodeInput from "../../primitives/CodeInput";
import Stack from "../../primitives/Stack";
import OperationButton from "../OperationButton";
import OperationNotice from "../OperationNotice";
import ResendButton from "./ResendButton";

/**
 * Takes a code that was just sent and submits it at its last digit. `verification` and `delivery`
 * are `useRequest` results; `onVerify(code)` returns the result of `verification.execute`.
 */
export default function CodeEntry({ verification, delivery, resendInput, submitLabel, onVerify }) {
  const [code, setCode] = useState("");
  const codeError = verification.error?.fieldName === "code" ? verification.error.message : null;

  function changeCode(nextCode) {
    setCode(nextCode);
    if (codeError) verification.reset();
  }

  async function verifyCode(completeCode) {
    if (verification.blocker) return;
    delivery.reset();
    const { error } = await onVerify(completeCode);
    if (error?.fieldName === "code") setCode("");
  }

  function clearCode() {
    setCode("");
    verification.reset();
  }

  return (
    <Stack>
      <CodeInput
        autoFocus
        label="Six-digit code"
        value={code}
        error={codeError}
        onChangeText={changeCode}
        onComplete={verifyCode}
      />
      <OperationNotice
        hideOffline
        operations={[verification, delivery]}
        hiddenFieldNames={["code"]}
      />
      <Stack gap="xs">
        <OperationButton
          operation={verification}
          label={submitLabel}
          disabled={code.length < CODE_LENGTH}
          onPress={() => verifyCode(code)}
        />
        <ResendButton delivery={delivery} input={resendInput} onResend={clearCode} />
      </Stack>
    </Stack>
  );
}
