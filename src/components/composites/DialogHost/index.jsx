import { useCallback, useState } from "react";
import ConfirmDialog from "./ConfirmDialog";
import { ConfirmContext } from "./useConfirm";

export default function DialogHost({ children }) {
  const [requests, setRequests] = useState([]);
  const [request] = requests;

  const confirm = useCallback(
    (options) => new Promise((resolve) => setRequests((queue) => [...queue, { options, resolve }])),
    [],
  );

  function resolveRequest(isConfirmed) {
    setRequests((queue) => queue.filter((queuedRequest) => queuedRequest !== request));
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request ? <ConfirmDialog {...request.options} onResolve={resolveRequest} /> : null}
    </ConfirmContext>
  );
}
