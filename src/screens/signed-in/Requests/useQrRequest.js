import { useEffect, useEffectEvent, useState } from "react";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { useOperation } from "../../../store/hooks/useOperation";
import { getRecordPath } from "../../../store/queries";

/**
 * Creates one QR request as soon as nothing blocks it. Returns the `operation`, and once the request
 * exists its `url`, its live `status` and its `customerName`.
 */
export function useQrRequest(customerId) {
  const { businessId } = useAccount();
  const operation = useOperation("sendReviewRequest");
  const [link, setLink] = useState(null);
  const { data: request } = useDocument(
    link && getRecordPath(businessId, "reviewRequests", link.requestId),
  );

  const createRequest = useEffectEvent(() =>
    operation.execute({ customerId, channel: "qr" }, { onSuccess: setLink }),
  );
  const shouldCreate = !link && !operation.blocker;
  useEffect(() => {
    if (shouldCreate) createRequest();
  }, [shouldCreate]);

  return {
    operation,
    url: link?.url,
    status: request?.status ?? "pending",
    customerName: request?.customerName,
  };
}
