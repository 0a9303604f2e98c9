import { formatCount, formatDateTime } from "sentby-functions/contracts/formatting.js";
import { contentShape } from "sentby-functions/contracts/operations/content.js";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import Sheet from "../../../components/composites/Sheet";
import Notice from "../../../components/primitives/Notice";
import { useAccount } from "../../../store/hooks/useAccount";
import { useSummary } from "../../../store/hooks/useSummary";
import ContentPreview from "./ContentPreview";
import { buildFields, getPublishAt } from "./formValues";

/** Parses the texts as the server will, so that the preview shows what is stored. */
function buildPreviewContent(values, content, timeZone) {
  const fields = buildFields(values, timeZone);
  return {
    ...fields,
    title: contentShape.title.parse(fields.title),
    body: contentShape.body.parse(fields.body),
    dealTerms: contentShape.dealTerms.parse(fields.dealTerms),
    photoUrl: values.photo?.uri ?? null,
    publishAt: getPublishAt(values),
    redeemedCount: content?.redeemedCount ?? 0,
  };
}

function describePublication(publishAt, followerCount, timeZone) {
  const when = publishAt ? formatDateTime(publishAt, timeZone) : "now";
  const followers = formatCount(followerCount, "follower");
  const audience =
    followerCount > 0 ? ` We’ll tell your ${followers}, unless they’ve opted out.` : "";
  return `Goes on your page ${when}.${audience}`;
}

/** Mounted only while the form's values are valid. */
export default function PreviewSheet({ form, content, action, onClose }) {
  const { timeZone } = useAccount();
  const { followerCount = 0 } = useSummary().data;
  const previewContent = buildPreviewContent(form.getValues(), content, timeZone);
  const message = action.isEdit
    ? "Editing doesn’t notify your followers."
    : describePublication(previewContent.publishAt, followerCount, timeZone);

  return (
    <Sheet
      visible
      title="Preview"
      subtitle="How customers see it on your page"
      onClose={onClose}
      footer={<FormSubmitButton form={form} label={action.label} />}
    >
      <ContentPreview content={previewContent} />
      <Notice icon="notifications-outline" message={message} />
    </Sheet>
  );
}
