import { arrayRemove, arrayUnion, doc, updateDoc } from "firebase/firestore";
import { useServices } from "../../../services/ServicesContext";
import { applyTimeout } from "../../../store/callFunction";
import { useAccount } from "../../../store/hooks/useAccount";
import { useRequest } from "../../../store/hooks/useRequest";
import { getUserPath } from "../../../store/queries";

/**
 * Writes one notification setting to the user's own document, so that it never overwrites another.
 * Firestore applies the write locally at once and undoes it if the server refuses.
 */
export function useSettingRequest() {
  const { firestore } = useServices().firebase;
  const { userId } = useAccount();
  const request = useRequest(({ name, value }) =>
    applyTimeout(
      updateDoc(doc(firestore, getUserPath(userId)), { [`notificationSettings.${name}`]: value }),
    ),
  );
  const saveSetting = (name, value) => request.execute({ name, value });
  const saveMuted = (businessId, isMuted) =>
    saveSetting("mutedBusinessIds", isMuted ? arrayUnion(businessId) : arrayRemove(businessId));
  return { ...request, saveSetting, saveMuted };
}
