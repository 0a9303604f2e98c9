import { useNavigation } from "@react-navigation/native";
import { useEffect, useLayoutEffect } from "react";
import { useWatch } from "react-hook-form";
import { findDateOrderError, findScheduleError } from "sentby-functions/contracts/content.js";
import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { navigateToTab } from "../../../utils/navigateToTab";
import { useOperationForm } from "../../../utils/useOperationForm";
import { buildFields, buildFormValues, buildInput, getPublishAt } from "./formValues";

export const DATE_FIELD_NAMES = ["startsAt", "endsAt", "publishAt"];

const ACTIONS = {
  publish: { label: "Publish", successMessage: "Published", tab: "live" },
  schedule: { label: "Schedule", successMessage: "Scheduled", tab: "scheduled" },
  edit: { label: "Save changes", successMessage: "Changes saved", isEdit: true },
};

function getOperationName(content) {
  if (!content) return "createContent";
  return content.status === "draft" ? "publishContent" : "updateContent";
}

function getAction(content, values) {
  const isScheduleKept = values.isScheduled && values.publishAt === content?.publishAt;
  if (content?.status === "live" || content?.status === "ended") return ACTIONS.edit;
  if (content?.status === "scheduled" && isScheduleKept) return ACTIONS.edit;
  return values.isScheduled ? ACTIONS.schedule : ACTIONS.publish;
}

function findPublicationError(values, timeZone) {
  if (values.isScheduled && values.publishAt === null) {
    return { fieldName: "publishAt", message: "Choose when it goes live." };
  }
  const dates = { ...buildFields(values, timeZone), publishAt: getPublishAt(values) };
  return findDateOrderError(dates) ?? findScheduleError(dates, Date.now());
}

/** The Publish form for `content`, or for a new item when that is null. */
export function usePublishForm(content) {
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  const operationName = getOperationName(content);
  const operation = useOperation(operationName);
  const draftOperation = useOperation(content ? "updateContentDraft" : "createContentDraft");

  const toEditInput = (values) => buildInput(values, content, timeZone);
  const toFullInput = (values) => ({ ...toEditInput(values), publishAt: getPublishAt(values) });
  const form = useOperationForm({
    operation,
    schema: operationContracts[operationName].schema,
    defaultValues: buildFormValues(content),
    toInput: toEditInput,
  });
  // An item that was not saved on the device loads after the form has read its default values.
  const { clearErrors, reset } = form;
  useLayoutEffect(() => {
    reset(buildFormValues(content));
  }, [reset, content]);

  const [type, isScheduled, startsAt, endsAt, publishAt] = useWatch({
    control: form.control,
    name: ["type", "isScheduled", ...DATE_FIELD_NAMES],
  });
  const action = getAction(content, { isScheduled, publishAt });

  // The date rules span several fields, so a change in any of them outdates every date error.
  useEffect(() => {
    clearErrors(DATE_FIELD_NAMES);
  }, [clearErrors, type, isScheduled, startsAt, endsAt, publishAt]);

  function submit() {
    return form.submitTo({
      operation,
      toInput: action.isEdit ? toEditInput : toFullInput,
      successMessage: action.successMessage,
      onSuccess: () =>
        action.isEdit
          ? navigation.goBack()
          : navigateToTab(navigation, "Posts", { tab: action.tab }),
    });
  }

  function saveDraft() {
    return form.submitTo({
      operation: draftOperation,
      toInput: toFullInput,
      successMessage: "Draft saved",
      onSuccess: () => navigation.goBack(),
    });
  }

  /** Calls `onValid` unless a field, or the schedule of a publication, has an error to show. */
  function validateForm(onValid) {
    return form.handleSubmit((values) => {
      const error = action.isEdit ? null : findPublicationError(values, timeZone);
      if (error) form.setError(error.fieldName, { message: error.message });
      else onValid();
    })();
  }

  return { form: { ...form, submit }, action, validateForm, draftOperation, saveDraft };
}
