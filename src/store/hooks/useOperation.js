import { nanoid } from "@reduxjs/toolkit";
import { useRef } from "react";
import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import { useServices } from "../../services/ServicesContext";
import { callOperation } from "../callFunction";
import { useAccount } from "./useAccount";
import { useRequest } from "./useRequest";

/**
 * `useRequest` for the server operation `operationName`. It adds the current `businessId` to the
 * input, and its `blocker` also covers the permission and subscription in the operation's contract.
 */
export function useOperation(operationName) {
  const services = useServices();
  const account = useAccount();
  // The server scopes a key to the input. Keeping the key until an outcome is known makes any
  // repeat of a timed-out call, by Retry or by a second press, return the first result.
  const idempotencyKeyRef = useRef(null);

  async function sendOperation(input) {
    idempotencyKeyRef.current ??= nanoid();
    const fullInput = account.businessId ? { businessId: account.businessId, ...input } : input;
    try {
      const result = await callOperation(
        services,
        operationName,
        fullInput,
        idempotencyKeyRef.current,
      );
      idempotencyKeyRef.current = null;
      return result;
    } catch (error) {
      if (!error.isRetryable) idempotencyKeyRef.current = null;
      throw error;
    }
  }

  return useRequest(sendOperation, operationContracts[operationName]);
}
