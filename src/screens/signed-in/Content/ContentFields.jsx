import { useState } from "react";
import { useWatch } from "react-hook-form";
import {
  MAX_BODY_LENGTH,
  MAX_DEAL_TERMS_LENGTH,
  MAX_TITLE_LENGTH,
} from "sentby-functions/contracts/content.js";
import FormDateTimeField from "../../../components/composites/FormDateTimeField";
import FormImageField from "../../../components/composites/FormImageField";
import FormSwitchRow from "../../../components/composites/FormSwitchRow";
import FormTextField from "../../../components/composites/FormTextField";
import Card from "../../../components/primitives/Card";
import Notice from "../../../components/primitives/Notice";
import { useServices } from "../../../services/ServicesContext";
import { useAccount } from "../../../store/hooks/useAccount";
import { formatTimeZone } from "../../../utils/timeZones";
import BoundaryField from "./BoundaryField";
import { hasDates } from "./formValues";
import TypePicker from "./TypePicker";

const PLACEHOLDERS = {
  deal: {
    title: "10% off your next visit",
    body: "What do customers get?",
    start: "As soon as it’s live",
    end: "No end date",
  },
  post: { title: "We’re now open Saturdays", body: "What’s new?" },
  tip: { title: "Three things to check before winter", body: "Share something useful." },
  event: {
    title: "Open house",
    body: "What’s happening, and where?",
    start: "Choose a date",
    end: "The same day",
  },
};

function TimeZoneNotice() {
  const { locale } = useServices();
  const { timeZone } = useAccount();
  if (locale.getTimeZone() === timeZone) return null;
  return (
    <Notice
      icon="globe-outline"
      message={`Times are your business’s: ${formatTimeZone(timeZone)}.`}
    />
  );
}

/** A published item keeps its type and has no schedule. */
export default function ContentFields({ control, isPublished }) {
  const [type, isScheduled, startsAt] = useWatch({
    control,
    name: ["type", "isScheduled", "startsAt"],
  });
  const [now] = useState(Date.now);
  const placeholders = PLACEHOLDERS[type];
  const isScheduleShown = isScheduled && !isPublished;

  return (
    <>
      {isPublished ? null : <TypePicker />}
      <FormTextField
        name="title"
        label="Title"
        next="body"
        placeholder={placeholders.title}
        maxLength={MAX_TITLE_LENGTH}
      />
      <FormTextField
        optional
        multiline
        name="body"
        label="Details"
        placeholder={placeholders.body}
        maxLength={MAX_BODY_LENGTH}
      />
      <FormImageField optional name="photo" label="Photo" />
      {type === "deal" ? (
        <>
          <FormTextField
            optional
            name="redemptionLimit"
            label="Limit"
            kind="number"
            next="dealTerms"
            placeholder="No limit"
            hint="How many customers can use it. Each can use it once."
          />
          <FormTextField
            optional
            multiline
            name="dealTerms"
            label="Terms"
            placeholder="Not valid with other offers."
            maxLength={MAX_DEAL_TERMS_LENGTH}
          />
        </>
      ) : null}
      {hasDates(type) ? (
        <>
          <BoundaryField boundary="start" placeholder={placeholders.start} />
          <BoundaryField
            boundary="end"
            placeholder={placeholders.end}
            minimumDate={Math.max(now, startsAt ?? now)}
          />
        </>
      ) : null}
      {isPublished ? null : (
        <Card padded={false}>
          <FormSwitchRow
            name="isScheduled"
            title="Schedule for later"
            subtitle="It goes live at the time you choose"
          />
        </Card>
      )}
      {isScheduleShown ? (
        <FormDateTimeField name="publishAt" label="Goes live" minimumDate={now} />
      ) : null}
      {hasDates(type) || isScheduleShown ? <TimeZoneNotice /> : null}
    </>
  );
}
