import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import Section from "../../../components/composites/Section";
import IconTile from "../../../components/primitives/IconTile";

const FEATURES = [
  {
    icon: "star-outline",
    tone: "warning",
    title: "Review requests",
    subtitle: "By text, email or QR code",
  },
  {
    icon: "people-outline",
    tone: "success",
    title: "Who sent you",
    subtitle: "See and thank your top referrers",
  },
  {
    icon: "megaphone-outline",
    tone: "primary",
    title: "Deals, posts, tips and events",
    subtitle: "On your page and sent to followers",
  },
  {
    icon: "person-add-outline",
    tone: "primary",
    title: "Your team",
    subtitle: "Each with their own permissions",
  },
];

export default function PlanFeatures() {
  return (
    <Section title="What’s included">
      <ListCard>
        {FEATURES.map(({ icon, tone, ...texts }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} tone={tone} />} {...texts} />
        ))}
      </ListCard>
    </Section>
  );
}
