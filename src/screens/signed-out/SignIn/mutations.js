import { signInWithCustomToken } from "firebase/auth";
import { useRef } from "react";
import { useServices } from "../../../services/ServicesContext";
import { applyTimeout, callFunction } from "../../../store/callFunction";
import { useRequest } from "../../../store/hooks/useRequest";

export function useRequestCode() {
  const services = useServices();
  return useRequest((input) => callFunction(services, "requestCode", input));
}

export function useVerifyCode() {
  const services = useServices();
  // A code works once, so a retry after Auth failed has to reuse the token that it gave.
  const tokensByCodeRef = useRef({});
  return useRequest(async (input) => {
    const tokensByCode = tokensByCodeRef.current;
    tokensByCode[input.code] ??= (await callFunction(services, "verifyCode", input)).token;
    await applyTimeout(signInWithCustomToken(services.firebase.auth, tokensByCode[input.code]));
  });
}
