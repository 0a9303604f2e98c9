import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import Section from "../../../components/composites/Section";
import Badge from "../../../components/primitives/Badge";
import IconTile from "../../../components/primitives/IconTile";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { useDisclosure } from "../../../utils/useDisclosure";
import ShareReviewsSheet from "../Reviews/ShareReviewsSheet";
import GoogleLinkSheet from "./GoogleLinkSheet";

export default function ReviewLinksSection({ business, canEdit }) {
  const { googleReviewUrl } = business;
  const offlineProps = useOfflineProps();
  const googleSheet = useDisclosure();
  const widgetSheet = useDisclosure();

  return (
    <Section title="Reviews elsewhere">
      <ListCard>
        <ListRow
          leading={<IconTile icon="logo-google" tone="warning" />}
          title="Google review link"
          subtitle={googleReviewUrl ? "Offered after every review" : "Not added"}
          trailing={googleReviewUrl ? <Badge label="On" tone="success" /> : null}
          chevron={canEdit}
          onPress={canEdit ? googleSheet.open : undefined}
          {...offlineProps}
        />
        <ListRow
          chevron
          leading={<IconTile icon="code-slash-outline" tone="success" />}
          title="Reviews on your website"
          subtitle="Get the code to paste"
          onPress={widgetSheet.open}
        />
      </ListCard>
      {googleSheet.isOpen ? (
        <GoogleLinkSheet googleReviewUrl={googleReviewUrl} onClose={googleSheet.close} />
      ) : null}
      <ShareReviewsSheet visible={widgetSheet.isOpen} onClose={widgetSheet.close} />
    </Section>
  );
}
