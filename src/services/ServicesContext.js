import { createContext, useContext } from "react";

/** Holds the services that the entry point passes to `<App services={...} />`. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
