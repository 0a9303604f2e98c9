/** Returns the name of the customer that `answer` is matched to, or else its text in quotes. */
export function formatReferrer({ referrerCustomerId, referrerName, referrerText }) {
  return referrerCustomerId ? referrerName : `“${referrerText}”`;
}
