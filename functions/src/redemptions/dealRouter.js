import { z } from "zod";
import { formatContact } from "../contracts/contacts.js";
import { contactTextSchema, personNameSchema } from "../contracts/fields.js";
import { CODE_LIFETIME_MINUTES, oneTimeCodeSchema } from "../contracts/oneTimeCodes.js";
import { loadBusinessScope } from "../core/businessScope.js";
import { createToken } from "../core/crypto.js";
import { parseContact, parseInput } from "../core/input.js";
import { getClientAddress } from "../core/rateLimits.js";
import { findRecord } from "../core/records.js";
import { createRouter } from "../pages/createRouter.js";
import { renderRefusedForm } from "../pages/errorPages.js";
import { getPageUrl } from "../pages/pageUrls.js";
import { renderPage } from "../pages/renderPage.js";
import { setTokenPageHeaders } from "../pages/securityHeaders.js";
import { findObtainingBlocker } from "./dealAvailability.js";
import { buildPublicDeal, getDealPath, renderClosedDeal, renderDealMessage } from "./dealPages.js";
import { completeClaim, sendClaimCode } from "./webClaims.js";

const DEAL_PATH = "/b/:businessId/deals/:contentId";

const claimSchema = z.object({ name: personNameSchema, contact: contactTextSchema });
const proofSchema = z.object({
  code: oneTimeCodeSchema,
  submissionKey: z.string().length(22).catch(createToken),
});

function parseClaim({ scope: { business }, deal }, body) {
  const { name, contact } = parseInput(claimSchema, body);
  return {
    businessId: business.id,
    contentId: deal.id,
    name,
    contact: parseContact(contact, business.countryCode),
  };
}

function buildDealPage({ scope, deal }) {
  const { business, services } = scope;
  return {
    title: `${deal.title} · ${business.name}`,
    description: deal.body,
    business,
    deal: buildPublicDeal(scope, deal),
    path: getDealPath(business.id, deal.id),
    canText: Boolean(services.smsSender),
  };
}

function buildVerificationPage(locals, claim) {
  return {
    ...buildDealPage(locals),
    claim,
    contactText: formatContact(claim.contact, locals.scope.business.countryCode),
    lifetimeMinutes: CODE_LIFETIME_MINUTES,
    submissionKey: createToken(),
  };
}

export function createDealRouter(services) {
  const router = createRouter();

  function sendCode(request, claim) {
    const clientAddress = getClientAddress(request, services.settings.pagesProxyCount);
    return sendClaimCode(services, claim, clientAddress);
  }

  async function loadDeal({ params }, response, next) {
    const scope = await loadBusinessScope({ services }, params.businessId);
    const deal = await findRecord(scope, "content", params.contentId);
    const blocker = findObtainingBlocker(scope, deal);
    if (blocker) return renderClosedDeal(response, scope, blocker);
    Object.assign(response.locals, { scope, deal });
    next();
  }

  router.get(DEAL_PATH, loadDeal, (request, response) => {
    response.set("Cache-Control", "no-cache");
    renderPage(response, "dealForm", buildDealPage(response.locals));
  });

  router.post(DEAL_PATH, setTokenPageHeaders, loadDeal, async (request, response) => {
    try {
      const claim = parseClaim(response.locals, request.body);
      await sendCode(request, claim);
      renderPage(response, "dealVerification", buildVerificationPage(response.locals, claim));
    } catch (error) {
      renderRefusedForm(response, "dealForm", buildDealPage(response.locals), error);
    }
  });

  router.post(`${DEAL_PATH}/resend`, setTokenPageHeaders, loadDeal, async (request, response) => {
    const claim = parseClaim(response.locals, request.body);
    const page = buildVerificationPage(response.locals, claim);
    try {
      await sendCode(request, claim);
      renderPage(response, "dealVerification", { ...page, isResent: true });
    } catch (error) {
      renderRefusedForm(response, "dealVerification", page, error);
    }
  });

  router.post(`${DEAL_PATH}/verify`, setTokenPageHeaders, loadDeal, async ({ body }, response) => {
    const claim = parseClaim(response.locals, body);
    try {
      const token = await completeClaim(services, claim, parseInput(proofSchema, body));
      response.redirect(303, getPageUrl(services, `/d/${token}`));
    } catch (error) {
      if (error.details?.reason === "already_redeemed") {
        const page = { status: 409, icon: "ticket-outline", title: "Already used" };
        renderDealMessage(response, response.locals.scope, { ...page, message: error.message });
      } else {
        const page = buildVerificationPage(response.locals, claim);
        renderRefusedForm(response, "dealVerification", page, error);
      }
    }
  });

  // A bookmark or a restored tab requests a form's address with GET.
  router.get([`${DEAL_PATH}/resend`, `${DEAL_PATH}/verify`], ({ params }, response) => {
    const path = getDealPath(params.businessId, params.contentId);
    response.redirect(303, getPageUrl(services, path));
  });

  return router;
}
