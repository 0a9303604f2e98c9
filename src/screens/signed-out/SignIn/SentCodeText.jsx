import { formatContact } from "sentby-functions/contracts/contacts.js";
import { CODE_LIFETIME_MINUTES } from "sentby-functions/contracts/oneTimeCodes.js";
import Strong from "../../../components/primitives/Strong";
import { useServices } from "../../../services/ServicesContext";

/** Renders inside a `Text`. `contact` is normalized. */
export default function SentCodeText({ contact }) {
  const countryCode = useServices().locale.getCountryCode();
  return (
    <>
      We sent a six-digit code to <Strong>{formatContact(contact, countryCode)}</Strong>. It works
      for {CODE_LIFETIME_MINUTES}&nbsp;minutes.
    </>
  );
}
