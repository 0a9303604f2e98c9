import { CATEGORY_LABELS } from "sentby-functions/contracts/categories.js";
import { MAX_NAME_LENGTH } from "sentby-functions/contracts/limits.js";
import FormImageField from "../../../components/composites/FormImageField";
import FormSelectField from "../../../components/composites/FormSelectField";
import FormTextField from "../../../components/composites/FormTextField";
import ServiceAreaField from "../../../components/composites/ServiceAreaField";

const CATEGORY_OPTIONS = Object.entries(CATEGORY_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export default function BusinessFields() {
  return (
    <>
      <FormTextField
        name="name"
        label="Business name"
        autoCapitalize="words"
        textContentType="organizationName"
        maxLength={MAX_NAME_LENGTH}
        next="phone"
      />
      <FormTextField name="phone" label="Business phone" kind="phone" next="address" />
      <FormSelectField
        name="category"
        label="Category"
        placeholder="What kind of work do you do?"
        options={CATEGORY_OPTIONS}
      />
      <ServiceAreaField />
      <FormTextField
        optional
        name="address"
        label="Address"
        autoComplete="street-address"
        autoCapitalize="words"
        hint="Shown on your page and in emails to customers."
      />
      <FormImageField optional square name="logo" label="Logo" />
    </>
  );
}
