/** What the screen shows for each `subscriptionStatus`. `methodName` belongs to BillingService. */
export const STATUS_DETAILS = {
  none: {
    label: "Not started",
    tone: "neutral",
    message: "Start your plan to request reviews, publish and invite your team.",
    actionLabel: "Start plan",
    methodName: "startPlan",
  },
  trialing: {
    label: "Trial",
    tone: "primary",
    message: "Everything is unlocked during your trial.",
    actionLabel: "Manage plan",
    methodName: "managePlan",
  },
  active: {
    label: "Active",
    tone: "success",
    message: "Everything is unlocked. Your plan renews each month.",
    actionLabel: "Manage plan",
    methodName: "managePlan",
  },
  past_due: {
    label: "Past due",
    tone: "warning",
    message:
      "Your last payment didn’t go through. Requests, publishing and invitations are locked until it does.",
    actionLabel: "Update payment",
    methodName: "managePlan",
  },
  canceled: {
    label: "Canceled",
    tone: "error",
    message:
      "Requests, publishing and invitations are locked. Your customers and reviews are still here.",
    actionLabel: "Restart plan",
    methodName: "startPlan",
  },
};
