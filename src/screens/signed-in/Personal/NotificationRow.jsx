import { useDispatch } from "react-redux";
import { CONTENT_TYPE_LABELS, getContentPagePath } from "sentby-functions/contracts/content.js";
import { CONTENT_TYPE_TILES } from "sentby-functions/contracts/contentLabels.js";
import { formatAge } from "sentby-functions/contracts/formatting.js";
import ListRow from "../../../components/composites/ListRow";
import IconTile from "../../../components/primitives/IconTile";
import { useServices } from "../../../services/ServicesContext";
import { selectAccount } from "../../../store/sessionSlice";
import { useOpenPage } from "../../../utils/useOpenPage";

const TEAM_NOTICES_BY_KIND = {
  review: { icon: "star-outline", routeName: "ReviewDetail", paramName: "reviewId" },
  content_held: {
    icon: "pause-circle-outline",
    routeName: "ContentDetail",
    paramName: "contentId",
  },
};

/** A publication opens its public page. A team notice opens its review or item in that business. */
export default function NotificationRow({ row }) {
  const { kind, contentType, title, body, businessId, businessName, refId, createdAt } = row;
  const { config } = useServices();
  const openPage = useOpenPage();
  const dispatch = useDispatch();
  const isPublication = kind === "content";
  const teamNotice = TEAM_NOTICES_BY_KIND[kind];
  const tile = isPublication
    ? CONTENT_TYPE_TILES[contentType]
    : { icon: teamNotice.icon, tone: "warning" };

  function openNotification() {
    if (isPublication) {
      const path = getContentPagePath(businessId, { id: refId, type: contentType });
      openPage(`${config.pagesBaseUrl}${path}`);
    } else {
      dispatch(
        selectAccount({
          businessId,
          initialRouteName: teamNotice.routeName,
          initialRouteParams: { [teamNotice.paramName]: refId },
        }),
      );
    }
  }

  return (
    <ListRow
      leading={<IconTile {...tile} />}
      overline={`${businessName} · ${formatAge(createdAt)}`}
      title={title}
      subtitle={isPublication ? `New ${CONTENT_TYPE_LABELS[contentType].toLowerCase()}` : body}
      onPress={openNotification}
    />
  );
}
