import { useDispatch } from "react-redux";
import { CONTENT_TYPE_LABELS, getContentPagePath } from "sentby-functions/contracts/content.js";
import { CONTENT_TYPE_TILES } from "sentby-functions/contracts/contentLabels.js";
import { formatAge } from "sentby-functions/contracts/formatting.js";
import ListRow from "../../../components/composites/ListRow";
import IconTile from "../../../components/primitives/IconTile";
import { useServices } from "../../../services/ServicesContext";
import { selectAccount } from "../../../store/sessionSlice";

const TILES_BY_KIND = {
  review: { icon: "star-outline", tone: "warning" },
  content_held: { icon: "pause-circle-outline", tone: "warning" },
};

/** A publication opens its public page. A notice about the user's own business switches to it. */
export default function NotificationRow({ row }) {
  const { kind, contentType, title, body, businessId, businessName, refId, createdAt } = row;
  const { config, links } = useServices();
  const dispatch = useDispatch();
  const isPublication = kind === "content";

  function openNotification() {
    if (isPublication) {
      const path = getContentPagePath(businessId, { id: refId, type: contentType });
      links.openPage(`${config.pagesBaseUrl}${path}`);
    } else {
      dispatch(selectAccount({ businessId }));
    }
  }

  return (
    <ListRow
      leading={
        <IconTile {...(isPublication ? CONTENT_TYPE_TILES[contentType] : TILES_BY_KIND[kind])} />
      }
      overline={`${businessName} · ${formatAge(createdAt)}`}
      title={title}
      subtitle={isPublication ? `New ${CONTENT_TYPE_LABELS[contentType].toLowerCase()}` : body}
      onPress={openNotification}
    />
  );
}
