import { useState } from "react";
import { toDateTime } from "sentby-functions/contracts/formatting.js";
import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_IMPORT_BYTES,
} from "sentby-functions/contracts/operations/customerFiles.js";
import { useServices } from "../../../services/ServicesContext";
import { callOperation } from "../../../store/callFunction";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { useRequest } from "../../../store/hooks/useRequest";
import { useSummary } from "../../../store/hooks/useSummary";

const FILE_TOO_LARGE_ERROR = {
  reason: "file_too_large",
  message: FILE_TOO_LARGE_MESSAGE,
  isRetryable: false,
};

/** The steps of an import: choose a file, preview it with `columnFields`, save it. */
export function useCustomerImport() {
  const { documents } = useServices();
  const { customerCount = 0 } = useSummary().data;
  const previewOperation = useOperation("importCustomers");
  const importOperation = useOperation("importCustomers");
  const [file, setFile] = useState(null);
  const [columnFields, setColumnFields] = useState({});
  const [preview, setPreview] = useState(null);
  const [initialCustomerCount, setInitialCustomerCount] = useState(0);
  const [result, setResult] = useState(null);

  function loadPreview(fileBase64, nextColumnFields) {
    setColumnFields(nextColumnFields);
    setPreview(null);
    importOperation.reset();
    const input = { fileBase64, columnFields: nextColumnFields, dryRun: true };
    return previewOperation.execute(input, { onSuccess: setPreview });
  }

  const pickRequest = useRequest(async () => {
    const pickedFile = await documents.pickSpreadsheet({ maxByteCount: MAX_IMPORT_BYTES });
    if (!pickedFile) return;
    if (pickedFile.base64 === null) throw FILE_TOO_LARGE_ERROR;
    setFile(pickedFile);
    setResult(null);
    await loadPreview(pickedFile.base64, {});
  });

  function saveImport() {
    setInitialCustomerCount(customerCount);
    const input = { fileBase64: file.base64, columnFields };
    return importOperation.execute(input, {
      onSuccess: setResult,
      successMessage: "Import finished",
    });
  }

  return {
    file,
    preview,
    result,
    columns: preview?.columns ?? previewOperation.error?.columns,
    // The server saves in chunks, and each one raises the live customer total.
    savedCount: customerCount - initialCustomerCount,
    pickRequest: { ...pickRequest, blocker: previewOperation.blocker },
    previewOperation,
    importOperation,
    assignColumn: (index, field) => loadPreview(file.base64, { ...columnFields, [index]: field }),
    saveImport,
  };
}

/** Downloads every page of the `kind` export and hands the file to the share sheet. */
export function useExport(kind) {
  const services = useServices();
  const account = useAccount();

  async function shareExport() {
    let text = "";
    let cursor = null;
    do {
      const input = { businessId: account.businessId, kind, cursor };
      const page = await callOperation(services, "exportRecords", input);
      text += page.csvText;
      cursor = page.nextCursor;
    } while (cursor);
    const fileName = `sentby-${kind}-${toDateTime(Date.now(), account.timeZone).toISODate()}.csv`;
    await services.sharing.shareFile({ fileName, mimeType: "text/csv", text });
  }

  return useRequest(shareExport, operationContracts.exportRecords);
}
