import { formatCount } from "sentby-functions/contracts/formatting.js";
import EmptyState from "../../../components/composites/EmptyState";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Screen from "../../../components/composites/Screen";
import SkeletonList from "../../../components/composites/SkeletonList";
import Button from "../../../components/primitives/Button";
import IconTile from "../../../components/primitives/IconTile";
import Link from "../../../components/primitives/Link";
import ColumnAssignments from "./ColumnAssignments";
import ImportIntroduction from "./ImportIntroduction";
import ImportPreview from "./ImportPreview";
import ImportProgress from "./ImportProgress";
import { useCustomerImport } from "./mutations";
import RowProblems from "./RowProblems";

function ImportFooter({ customerImport, onDone }) {
  const { file, preview, result, pickRequest, importOperation, saveImport } = customerImport;
  if (result) return <Button label="Done" onPress={onDone} />;
  if (preview?.createdCount > 0) {
    return (
      <>
        <OperationNotice operation={importOperation} />
        <OperationButton
          operation={importOperation}
          label={`Import ${formatCount(preview.createdCount, "customer")}`}
          onPress={saveImport}
        />
      </>
    );
  }
  return (
    <OperationButton
      operation={pickRequest}
      variant={file ? "tonal" : "primary"}
      label={file ? "Choose another file" : "Choose a file"}
      icon="document-attach-outline"
      onPress={() => pickRequest.execute()}
    />
  );
}

function ImportBody({ customerImport }) {
  const { file, preview, result, columns, pickRequest, previewOperation, importOperation } =
    customerImport;

  if (result) {
    return (
      <>
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={`${formatCount(result.createdCount, "customer")} added`}
          message="Nobody was texted or emailed. Ask for reviews whenever you’re ready."
        />
        <RowProblems report={result} />
      </>
    );
  }
  if (importOperation.isPending) {
    return (
      <ImportProgress savedCount={customerImport.savedCount} totalCount={preview.createdCount} />
    );
  }
  const notice = <OperationNotice operations={[pickRequest, previewOperation]} />;
  if (!file) {
    return (
      <>
        {notice}
        <ImportIntroduction />
      </>
    );
  }
  const changeLink = (
    <Link
      label="Change"
      disabled={previewOperation.isPending || Boolean(pickRequest.blocker)}
      hint={pickRequest.blocker?.message}
      onPress={() => pickRequest.execute()}
    />
  );
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="document-text-outline" tone="success" />}
          title={file.name}
          subtitle={previewOperation.isPending ? "Reading…" : "Nothing is saved yet"}
          action={changeLink}
        />
      </ListCard>
      {notice}
      {previewOperation.isPending ? <SkeletonList /> : null}
      {preview ? <ImportPreview preview={preview} /> : null}
      {columns ? (
        <ColumnAssignments columns={columns} onAssign={customerImport.assignColumn} />
      ) : null}
    </>
  );
}

export default function ImportCustomers({ navigation }) {
  const customerImport = useCustomerImport();
  return (
    <Screen
      title="Import customers"
      width="form"
      footer={<ImportFooter customerImport={customerImport} onDone={() => navigation.goBack()} />}
    >
      <ImportBody customerImport={customerImport} />
    </Screen>
  );
}
