import { buildEmbedCode, getWidgetUrl } from "sentby-functions/contracts/reviewWidget.js";
import { getPublicPageUrl } from "sentby-functions/contracts/webLinks.js";
import OperationNotice from "../../../components/composites/OperationNotice";
import Section from "../../../components/composites/Section";
import Sheet from "../../../components/composites/Sheet";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Card from "../../../components/primitives/Card";
import Text from "../../../components/primitives/Text";
import { useServices } from "../../../services/ServicesContext";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDeviceAction } from "../../../store/hooks/useDeviceAction";

export default function ShareReviewsSheet({ visible, onClose }) {
  const { config, links, sharing } = useServices();
  const { businessId } = useAccount();
  const pageUrl = getPublicPageUrl(config.pagesBaseUrl, businessId);
  const embedCode = buildEmbedCode(config.pagesBaseUrl, businessId);
  const shareLinkAction = useDeviceAction(() => sharing.shareUrl(pageUrl));
  const shareCodeAction = useDeviceAction(() => sharing.shareText(embedCode));
  const openAction = useDeviceAction(({ url }) => links.openPage(url));

  return (
    <Sheet visible={visible} title="Share your reviews" onClose={onClose}>
      <Section title="Your public page" description="Your rating, approved reviews and posts.">
        <ButtonRow>
          <Button
            label="Share link"
            icon="link-outline"
            onPress={() => shareLinkAction.execute()}
          />
          <Button
            variant="tonal"
            label="Preview"
            aria-label="Preview public page"
            onPress={() => openAction.execute({ url: pageUrl })}
          />
        </ButtonRow>
      </Section>
      <Section
        title="On your own website"
        description="Paste this code into your site, or send it to whoever runs it. It keeps your newest approved reviews up to date."
      >
        <Card>
          <Text variant="caption" tone="secondary" selectable>
            {embedCode}
          </Text>
        </Card>
        <ButtonRow>
          <Button
            label="Share code"
            icon="code-slash-outline"
            onPress={() => shareCodeAction.execute()}
          />
          <Button
            variant="tonal"
            label="Preview"
            aria-label="Preview website reviews"
            onPress={() =>
              openAction.execute({ url: getWidgetUrl(config.pagesBaseUrl, businessId) })
            }
          />
        </ButtonRow>
      </Section>
      <OperationNotice operations={[shareLinkAction, shareCodeAction, openAction]} />
    </Sheet>
  );
}
