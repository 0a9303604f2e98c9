import { useServices } from "../services/ServicesContext";
import { useOpenPage } from "./useOpenPage";

/** Returns `{ label, icon, onPress }` for each legal page whose URL is configured. */
export function useLegalLinks() {
  const { config } = useServices();
  const openPage = useOpenPage();
  const pages = [
    { label: "Terms of use", icon: "document-text-outline", url: config.termsUrl },
    { label: "Privacy policy", icon: "shield-checkmark-outline", url: config.privacyPolicyUrl },
  ];
  return pages
    .filter(({ url }) => url)
    .map(({ label, icon, url }) => ({ label, icon, onPress: () => openPage(url) }));
}
