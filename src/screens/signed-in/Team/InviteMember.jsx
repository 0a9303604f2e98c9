import {
  createPermissions,
  PERMISSION_NAMES,
  PERMISSIONS,
} from "sentby-functions/contracts/access.js";
import { teamContracts } from "sentby-functions/contracts/operations/team.js";
import { INVITATION_LIFETIME_DAYS } from "sentby-functions/contracts/team.js";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormSwitchRow from "../../../components/composites/FormSwitchRow";
import FormTextField from "../../../components/composites/FormTextField";
import ListCard from "../../../components/composites/ListCard";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { useOperationForm } from "../../../utils/useOperationForm";
import ContactChooser from "./ContactChooser";
import { GRANT_LIMIT_TEXT } from "./memberLabels";
import { useTextDraft } from "./mutations";

const DEFAULT_PERMISSION_NAMES = ["requestReviews"];

export default function InviteMember({ navigation }) {
  const { hasPermission } = useAccount();
  const composeTextDraft = useTextDraft();
  const form = useOperationForm({
    operation: useOperation("inviteMember"),
    schema: teamContracts.inviteMember.schema,
    defaultValues: {
      contact: "",
      permissions: createPermissions(DEFAULT_PERMISSION_NAMES.filter(hasPermission)),
    },
    // Not "sent": the Team list shows whether the message went out.
    successMessage: "Invitation added",
    onSuccess(result) {
      navigation.popTo("Team");
      return composeTextDraft(result);
    },
  });

  return (
    <Screen
      title="Invite someone"
      width="form"
      backIcon="close"
      footer={<FormSubmitButton form={form} icon="paper-plane-outline" label="Send invitation" />}
    >
      <Form form={form} gap="md">
        <FormTextField
          name="contact"
          kind="contact"
          autoComplete="off"
          label="Their email or mobile number"
          hint={`They sign in with it and have ${INVITATION_LIFETIME_DAYS} days to accept.`}
        />
        <ContactChooser form={form} />
        <Section
          title="What they can do"
          description={
            PERMISSION_NAMES.every(hasPermission)
              ? "Everyone on the team can see customers and reviews."
              : GRANT_LIMIT_TEXT
          }
        >
          <ListCard>
            {PERMISSION_NAMES.map((name) => (
              <FormSwitchRow
                key={name}
                name={`permissions.${name}`}
                title={PERMISSIONS[name].label}
                subtitle={PERMISSIONS[name].description}
                disabled={!hasPermission(name)}
              />
            ))}
          </ListCard>
        </Section>
      </Form>
    </Screen>
  );
}
