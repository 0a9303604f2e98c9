import { useCallback, useState } from "react";

/** Open state of a sheet or a menu. `open` and `close` keep their identity. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return { isOpen, open, close };
}
