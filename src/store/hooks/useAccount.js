import { createSelector } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";
import {
  hasActiveSubscription,
  hasPermission,
  isOwner,
} from "sentby-functions/contracts/access.js";
import { DEFAULT_COUNTRY_CODE } from "sentby-functions/contracts/contacts.js";
import { getBusinessPath, getRecordPath, getUserPath } from "../queries";

function selectUser({ session, savedData }) {
  return savedData.documents[getUserPath(session.userId)] ?? null;
}

function selectBusiness({ session, savedData }) {
  return savedData.documents[getBusinessPath(session.account?.businessId)] ?? null;
}

function selectMembership({ session, savedData }) {
  const path = getRecordPath(session.account?.businessId, "memberships", session.userId);
  return savedData.documents[path] ?? null;
}

function getAccountName(account, user, business) {
  if (!account) return user?.displayName ? "Choose an account" : "Signed in";
  return account.businessId ? (business?.name ?? "Switch account") : "Personal";
}

const selectCurrentAccount = createSelector(
  [({ session }) => session, selectUser, selectBusiness, selectMembership],
  ({ userId, account }, user, business, membership) => ({
    userId,
    user,
    businessId: account?.businessId ?? null,
    business,
    membership,
    accountName: getAccountName(account, user, business),
    isSignedIn: userId !== null,
    isPersonal: account?.businessId === null,
    isOwner: isOwner(membership),
    hasPermission: (name) => hasPermission(membership, name),
    hasActiveSubscription: hasActiveSubscription(business),
    /** Undefined outside a business, which formats times in the phone's own zone. */
    timeZone: business?.timeZone,
    countryCode: business?.countryCode ?? DEFAULT_COUNTRY_CODE,
  }),
);

/** Returns the signed-in user and the chosen account. `useAccountSync` keeps them current. */
export function useAccount() {
  return useSelector(selectCurrentAccount);
}
