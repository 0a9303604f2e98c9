import { View } from "react-native";
import { formatPhone } from "sentby-functions/contracts/contacts.js";
import { getPublicName } from "sentby-functions/contracts/names.js";
import { truncateText } from "sentby-functions/contracts/text.js";
import Avatar from "../../../components/primitives/Avatar";
import Card from "../../../components/primitives/Card";
import Gradient from "../../../components/primitives/Gradient";
import Logo from "../../../components/primitives/Logo";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Stars from "../../../components/primitives/Stars";
import Text from "../../../components/primitives/Text";
import { styles } from "./styles";

const MAX_TEXT_LENGTH = 320;
const MAX_LARGE_TEXT_LENGTH = 90;

/** The picture is for other people, so it does not follow this phone's text size. */
function ImageText(textProps) {
  return <Text allowFontScaling={false} {...textProps} />;
}

export default function ReviewImage({ ref, review, business }) {
  return (
    <View ref={ref} collapsable={false}>
      <Gradient style={styles.image}>
        <Card style={styles.imageCard}>
          <Stars value={review.stars} size={26} />
          <ImageText
            variant={review.text.length > MAX_LARGE_TEXT_LENGTH ? "lead" : "title"}
            weight="medium"
            align="center"
          >
            “{truncateText(review.text.replace(/\s+/g, " "), MAX_TEXT_LENGTH)}”
          </ImageText>
          <ImageText variant="label" tone="secondary" align="center">
            {getPublicName(review.customerName)}
          </ImageText>
        </Card>
        <Row>
          <Avatar square name={business.name} imageUrl={business.logoUrl} />
          <Stack fill gap="none">
            <ImageText variant="strong" tone="onGradient">
              {business.name}
            </ImageText>
            <ImageText variant="caption" tone="onGradient">
              {formatPhone(business.phone, business.countryCode)}
            </ImageText>
          </Stack>
          <Logo size={24} tone="onGradient" />
        </Row>
      </Gradient>
    </View>
  );
}
