import { ERASED_CUSTOMER_NAME } from "./customers.js";

function splitWords(name) {
  return (name ?? "").split(/\s+/).filter(Boolean);
}

function getInitial(word) {
  return word.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase() ?? "";
}

export function getFirstName(name) {
  if (name === ERASED_CUSTOMER_NAME) return name;
  return splitWords(name)[0] ?? "";
}

export function getInitials(name) {
  const initials = splitWords(name).map(getInitial).filter(Boolean);
  return initials.length > 1 ? initials[0] + initials[initials.length - 1] : (initials[0] ?? "");
}

/** Returns the form of `name` that public pages show: "Maria Okafor" becomes "Maria O.". */
export function getPublicName(name) {
  const [firstName = "", ...otherNames] = splitWords(name);
  const lastInitial = otherNames.map(getInitial).filter(Boolean).pop();
  return lastInitial ? `${firstName} ${lastInitial}.` : firstName;
}

const AVATAR_TONES = ["primary", "success", "warning"];

/** Returns the color tone of the initials of `name`, which is the same on every screen. */
export function getAvatarTone(name) {
  const checksum = [...(name ?? "")].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}
