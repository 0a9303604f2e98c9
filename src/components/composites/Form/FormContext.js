import { createContext } from "react";

/** Holds the `useOperationForm` result for the fields inside a `Form`. */
export const FormContext = createContext(null);
