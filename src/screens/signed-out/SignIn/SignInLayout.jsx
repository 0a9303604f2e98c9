import { StyleSheet } from "react-native";
import Screen from "../../../components/composites/Screen";
import Logo from "../../../components/primitives/Logo";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { spacing } from "../../../utils/theme";

/** The hero and the panel heading that every step of signing in shares. */
export default function SignInLayout({ pitch, title, description, children }) {
  const hero = (
    <Stack gap="lg" style={pitch ? styles.tallHero : null}>
      <Row>
        <Logo tone="onGradient" />
        <Text variant="headline" tone="onGradient">
          Sentby
        </Text>
      </Row>
      {pitch}
    </Stack>
  );
  return (
    <Screen variant="hero" headerContent={hero}>
      <Stack gap="sm" style={styles.heading}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text tone="secondary">{description}</Text>
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tallHero: { marginTop: spacing.xl },
  heading: { marginBottom: spacing.sm },
});
