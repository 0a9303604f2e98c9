import { useNavigation } from "@react-navigation/native";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import Section from "../../../components/composites/Section";
import IconTile from "../../../components/primitives/IconTile";
import { useAccount } from "../../../store/hooks/useAccount";
import SetupCard from "./SetupCard";
import { useTasks } from "./useTasks";

export default function NeedsYou({ summary }) {
  const navigation = useNavigation();
  const { business, isOwner } = useAccount();
  const tasks = useTasks(summary);
  const hasSetupSteps = isOwner && Object.values(business.setupSteps).includes(false);

  return (
    <Section title="Needs you">
      {tasks.length > 0 ? (
        <ListCard>
          {tasks.map(({ title, subtitle, icon, tone, routeName, params }) => (
            <ListRow
              key={routeName}
              leading={<IconTile icon={icon} tone={tone} />}
              title={title}
              subtitle={subtitle}
              chevron
              onPress={() => navigation.navigate(routeName, params)}
            />
          ))}
        </ListCard>
      ) : null}
      {hasSetupSteps ? <SetupCard setupSteps={business.setupSteps} /> : null}
      {tasks.length === 0 && !hasSetupSteps ? (
        <ListCard>
          <ListRow
            leading={<IconTile icon="checkmark-done-outline" tone="success" />}
            title="All caught up"
            subtitle="Nothing is waiting for you."
          />
        </ListCard>
      ) : null}
    </Section>
  );
}
