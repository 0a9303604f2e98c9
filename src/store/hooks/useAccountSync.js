import { signOut } from "firebase/auth";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { isActiveMember } from "sentby-functions/contracts/access.js";
import { useServices } from "../../services/ServicesContext";
import { updateConnection } from "../connectionSlice";
import { showSnackbar } from "../overlaySlice";
import { getBusinessPath, getRecordPath, getUserPath } from "../queries";
import { forgetBusiness } from "../sessionSlice";
import { useAccount } from "./useAccount";
import { useDocument } from "./useDocument";

/**
 * Keeps the documents behind `useAccount` live and reacts when the user or the membership ends.
 * Returns the `useDocument` result of the first one that is not loaded yet, or null.
 */
export function useAccountSync() {
  const { auth } = useServices().firebase;
  const dispatch = useDispatch();
  const { userId, businessId } = useAccount();
  const user = useDocument(userId && getUserPath(userId));
  const business = useDocument(businessId && getBusinessPath(businessId));
  const membership = useDocument(businessId && getRecordPath(businessId, "memberships", userId));

  const isServerReachable = user.error?.reason !== "timeout";
  useEffect(() => {
    dispatch(updateConnection({ isServerReachable }));
  }, [isServerReachable, dispatch]);

  const isUserDeleted = user.status === "ready" && user.data === null;
  useEffect(() => {
    if (isUserDeleted) signOut(auth);
  }, [isUserDeleted, auth]);

  const isMembershipEnded = membership.status === "ready" && !isActiveMember(membership.data);
  useEffect(() => {
    if (!isMembershipEnded) return;
    dispatch(forgetBusiness(businessId));
    dispatch(showSnackbar("You’re no longer on that business’s team."));
  }, [isMembershipEnded, businessId, dispatch]);

  const requiredDocuments = [userId && user, businessId && business, businessId && membership];
  return requiredDocuments.find((document) => document && !document.data) ?? null;
}
