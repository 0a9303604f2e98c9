import FormTextField from "../../../components/composites/FormTextField";

/** Autofill is off because it would offer the user's own name and contacts. */
export default function CustomerFields({ autoFocus }) {
  return (
    <>
      <FormTextField
        name="name"
        label="Name"
        kind="name"
        icon="person-outline"
        autoComplete="off"
        autoFocus={autoFocus}
        next="phone"
      />
      <FormTextField
        optional
        name="phone"
        label="Mobile number"
        kind="phone"
        icon="call-outline"
        autoComplete="off"
        next="email"
      />
      <FormTextField
        optional
        name="email"
        label="Email"
        kind="email"
        icon="mail-outline"
        autoComplete="off"
      />
    </>
  );
}
