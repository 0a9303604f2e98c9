import { createContext } from "react";

/**
 * Holds `setCloseGuard(guard | null)` inside a sheet. The sheet awaits the guard before the user
 * closes it, and stays open when it resolves to false.
 */
export const CloseGuardContext = createContext(null);
