export const ERASED_CUSTOMER_NAME = "Erased customer";
