import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

export const haptics = {
  // A device without a vibration motor must not turn a success into an error.
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(() => {}),
};
