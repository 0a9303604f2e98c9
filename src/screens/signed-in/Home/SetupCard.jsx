import { useNavigation } from "@react-navigation/native";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import OperationNotice from "../../../components/composites/OperationNotice";
import CheckMark from "../../../components/primitives/CheckMark";
import Link from "../../../components/primitives/Link";
import ProgressBar from "../../../components/primitives/ProgressBar";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useOperation } from "../../../store/hooks/useOperation";

const STEPS = [
  {
    name: "profile",
    title: "Fill in your profile",
    subtitle: "What customers see on your page",
    routeName: "BusinessProfile",
  },
  {
    name: "logo",
    title: "Add your logo",
    subtitle: "Shown on your page and requests",
    routeName: "BusinessProfile",
    isOptional: true,
  },
  {
    name: "firstRequest",
    title: "Request your first review",
    subtitle: "Start with today’s last customer",
    routeName: "RequestReview",
  },
  {
    name: "team",
    title: "Invite your team",
    subtitle: "They can ask for reviews too",
    routeName: "InviteMember",
    isOptional: true,
  },
];

export default function SetupCard({ setupSteps }) {
  const navigation = useNavigation();
  const skipStep = useOperation("skipSetupStep");
  const completedCount = STEPS.filter(({ name }) => setupSteps[name]).length;

  function renderStep({ name, title, subtitle, routeName, isOptional }) {
    if (setupSteps[name]) {
      return (
        <ListRow
          key={name}
          accessible
          aria-label={`${title}, done`}
          leading={<CheckMark checked tone="success" />}
          title={title}
        />
      );
    }
    // Skipping is offered once the owner has tried the app's main job.
    const skipLink = isOptional && setupSteps.firstRequest && (
      <Link
        label="Skip"
        aria-label={`Skip: ${title}`}
        disabled={skipStep.isPending || skipStep.blocker !== null}
        onPress={() => skipStep.execute({ stepName: name })}
      />
    );
    return (
      <ListRow
        key={name}
        leading={<CheckMark checked={false} />}
        title={title}
        subtitle={subtitle}
        chevron={!skipLink}
        action={skipLink || null}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  return (
    <ListCard>
      <Stack gap="sm" padding="lg">
        <Row wrap justify="space-between">
          <Text variant="section" weight="semibold">
            Finish setting up
          </Text>
          <Text variant="caption" tone="secondary">
            {completedCount} of {STEPS.length}
          </Text>
        </Row>
        <ProgressBar progress={completedCount / STEPS.length} />
        <OperationNotice operation={skipStep} hideOffline />
      </Stack>
      {STEPS.map(renderStep)}
    </ListCard>
  );
}
