/** The `notificationSettings` of a new user. firestore.rules validates the same shape. */
export const DEFAULT_NOTIFICATION_SETTINGS = {
  deal: true,
  post: true,
  tip: true,
  event: true,
  mutedBusinessIds: [],
  newReviewPush: true,
  newReviewEmail: true,
};
