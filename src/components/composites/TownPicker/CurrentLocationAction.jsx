import { useState } from "react";
import { useServices } from "../../../services/ServicesContext";
import Button from "../../primitives/Button";
import Notice from "../../primitives/Notice";
import Stack from "../../primitives/Stack";
import Text from "../../primitives/Text";
import { createPositionLocality } from "./localities";

/** Shows `explanation` first: the system prompt appears only after a press. */
export default function CurrentLocationAction({ explanation, onSelect }) {
  const { location, locale, links, towns: townsService } = useServices();
  const [status, setStatus] = useState("idle");

  async function findLocality() {
    setStatus("pending");
    try {
      if ((await location.requestPermission()) !== "granted") {
        setStatus("denied");
        return;
      }
      const [position, towns] = await Promise.all([
        location.getPosition(),
        townsService.loadTowns(),
      ]);
      onSelect(createPositionLocality(position, { towns, locale }));
    } catch {
      setStatus("failed");
    }
  }

  return (
    <Stack gap="sm">
      <Button
        variant="tonal"
        icon="navigate-outline"
        label="Use my location"
        loading={status === "pending"}
        hint={explanation}
        onPress={findLocality}
      />
      {status === "denied" ? (
        <Notice
          tone="warning"
          message="Location is off. Type your town instead."
          action={{ label: "Open Settings", onPress: () => links.openSettings() }}
        />
      ) : null}
      {status === "failed" ? (
        <Notice tone="error" message="We couldn’t find your location. Type your town instead." />
      ) : null}
      {status === "idle" || status === "pending" ? (
        <Text variant="caption" tone="secondary" align="center">
          {explanation}
        </Text>
      ) : null}
    </Stack>
  );
}
