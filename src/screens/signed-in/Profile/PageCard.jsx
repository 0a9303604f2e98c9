import { CATEGORY_LABELS } from "sentby-functions/contracts/categories.js";
import { getPublicPageUrl } from "sentby-functions/contracts/webLinks.js";
import OperationNotice from "../../../components/composites/OperationNotice";
import Avatar from "../../../components/primitives/Avatar";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Card from "../../../components/primitives/Card";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useServices } from "../../../services/ServicesContext";
import { useDeviceAction } from "../../../store/hooks/useDeviceAction";
import { useLayout } from "../../../utils/useLayout";
import { useOpenPage } from "../../../utils/useOpenPage";
import AddLogoButton from "./AddLogoButton";

export default function PageCard({ business, canEdit }) {
  const { config, sharing } = useServices();
  const pageUrl = getPublicPageUrl(config.pagesBaseUrl, business.id);
  const shareAction = useDeviceAction(() => sharing.shareUrl(pageUrl));
  const { isNarrow } = useLayout();
  const openPage = useOpenPage();

  return (
    <Card>
      <Row>
        <Avatar square size={isNarrow ? 52 : 64} name={business.name} imageUrl={business.logoUrl} />
        <Stack fill gap="none">
          <Text variant={isNarrow ? "section" : "title"} role="heading">
            {business.name}
          </Text>
          <Text variant="caption" tone="secondary">
            {[CATEGORY_LABELS[business.category], business.townName].filter(Boolean).join(" · ")}
          </Text>
        </Stack>
      </Row>
      {business.description ? <Text>{business.description}</Text> : null}
      <Stack gap="sm">
        <ButtonRow equal>
          <Button label="Share page" icon="share-outline" onPress={() => shareAction.execute()} />
          <Button
            variant="tonal"
            label="View page"
            icon="open-outline"
            onPress={() => openPage(pageUrl)}
          />
        </ButtonRow>
        <OperationNotice operation={shareAction} />
        {canEdit && !business.logoUrl ? <AddLogoButton /> : null}
      </Stack>
    </Card>
  );
}
