import QRCode from "qrcode";
import { formatDateTime } from "../contracts/formatting.js";
import { findRecord, requireRecord } from "../core/records.js";
import { createRouter } from "../pages/createRouter.js";
import { getPageUrl } from "../pages/pageUrls.js";
import { renderPage } from "../pages/renderPage.js";
import { setTokenPageHeaders } from "../pages/securityHeaders.js";
import { loadLinkScope } from "../pages/tokenLinks.js";
import { findObtainingBlocker, findRedemptionBlocker } from "./dealAvailability.js";
import { buildPublicDeal, getDealPath, renderClosedDeal, renderDealMessage } from "./dealPages.js";

function renderConfirmedPage(response, scope, { contentTitle, decidedAt }) {
  const time = formatDateTime(decidedAt, scope.business.timeZone, scope.now);
  renderDealMessage(response, scope, {
    icon: "checkmark",
    tone: "success",
    title: "Deal used",
    message: `You used “${contentTitle}” (${time}). Thank you!`,
  });
}

function renderDeclinedPage(response, scope, { contentId, contentTitle }) {
  const { services, business } = scope;
  renderDealMessage(response, scope, {
    status: 410,
    icon: "close-outline",
    title: "This code was declined",
    message: `Your code for “${contentTitle}” no longer works. You can ask for a new one.`,
    action: {
      label: "Get a new code",
      url: getPageUrl(services, getDealPath(business.id, contentId)),
    },
  });
}

async function renderCodePage(response, scope, { code }, deal) {
  renderPage(response, "dealCode", {
    title: `Your code for ${deal.title}`,
    business: scope.business,
    deal: buildPublicDeal(scope, deal),
    code,
    qrCodeMarkup: await QRCode.toString(code, { type: "svg", margin: 3 }),
    startMessage: findRedemptionBlocker(scope, deal)?.message,
  });
}

export function createDealLinkRouter(services) {
  const router = createRouter();

  router.get("/d/:token", setTokenPageHeaders, async ({ params }, response) => {
    const scope = await loadLinkScope({ services }, "dealLinks", params.token);
    const redemption = await requireRecord(scope, "redemptions", scope.link.redemptionId);
    if (redemption.status === "confirmed") return renderConfirmedPage(response, scope, redemption);

    const deal = await findRecord(scope, "content", redemption.contentId);
    const blocker = findObtainingBlocker(scope, deal);
    if (blocker) return renderClosedDeal(response, scope, blocker);
    if (redemption.status === "declined") return renderDeclinedPage(response, scope, redemption);
    await renderCodePage(response, scope, redemption, deal);
  });

  return router;
}
