import { loadBusinessScope, runBusinessTransaction } from "../core/businessScope.js";
import { getDocument } from "../core/documents.js";
import { getContactStateReference } from "../customers/contactStates.js";
import { createRouter } from "../pages/createRouter.js";
import { renderMessagePage, renderPage } from "../pages/renderPage.js";
import { setTokenPageHeaders } from "../pages/securityHeaders.js";
import { optOutContact } from "./optOut.js";
import { readOptOutToken } from "./optOutTokens.js";

const OPT_OUT_PATH = "/u/:businessId/:token";

function renderOptedOutPage(response, business) {
  renderMessagePage(response, {
    business,
    icon: "checkmark",
    tone: "success",
    title: "You’re unsubscribed",
    message: `${business.name} won’t text or email you for a review again.`,
  });
}

export function createOptOutRouter(services) {
  const router = createRouter();

  async function loadOptOutLink(request, response, next) {
    const scope = await loadBusinessScope({ services }, request.params.businessId);
    const contact = readOptOutToken(scope, request.params.token);
    if (!contact) return next("route");
    Object.assign(response.locals, { scope, contact });
    next();
  }

  router.use("/u", setTokenPageHeaders);

  router.get(OPT_OUT_PATH, loadOptOutLink, async (request, response) => {
    const { scope, contact } = response.locals;
    const { business } = scope;
    const contactState = await getDocument(scope, getContactStateReference(scope, contact));
    if (contactState?.optedOut) return renderOptedOutPage(response, business);
    renderPage(response, "optOut", {
      title: "Stop review requests?",
      business,
      path: request.path,
    });
  });

  // Serves the page's form and a mail client's RFC 8058 one-click request, which must not redirect.
  router.post(OPT_OUT_PATH, loadOptOutLink, async (request, response) => {
    const { business } = response.locals.scope;
    await runBusinessTransaction(services, business.id, (scope) =>
      optOutContact(scope, response.locals.contact),
    );
    renderOptedOutPage(response, business);
  });

  return router;
}
