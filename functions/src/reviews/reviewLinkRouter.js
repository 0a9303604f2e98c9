import { getFirstName, getPublicName } from "../contracts/names.js";
import { createToken } from "../core/crypto.js";
import { createNotFoundRefusal } from "../core/refusals.js";
import { runTransaction } from "../core/transactions.js";
import { createRouter } from "../pages/createRouter.js";
import { renderRefusedForm } from "../pages/errorPages.js";
import { reportOpenedScript } from "../pages/inlineAssets.js";
import { renderPage } from "../pages/renderPage.js";
import { setTokenPageHeaders } from "../pages/securityHeaders.js";
import { hasReferralAnswer } from "../referrals/recordReferralAnswer.js";
import { markRequestOpened, resolveReviewLink } from "../requests/reviewLinks.js";
import { submitReview } from "./submitReview.js";

const CLOSED_LINK_PAGES = {
  used: {
    icon: "checkmark",
    tone: "success",
    title: "This link was already used",
    message: "Each link works for one review, and that review is in. Thank you!",
  },
  expired: {
    icon: "time-outline",
    tone: "warning",
    title: "This link has expired",
    message: "Still want to leave a review? Ask the business for a new link.",
  },
  canceled: {
    icon: "close-outline",
    tone: "warning",
    title: "This link was canceled",
    message: "It may have reached you by mistake. There’s nothing you need to do.",
  },
};

async function requireReviewLink(scope, token) {
  const link = await resolveReviewLink(scope, token);
  if (link) return link;
  throw createNotFoundRefusal("Check that you have the whole review link, or ask for a new one.");
}

async function loadFormPage(services, token, { business, request, optOutUrl }) {
  const { customerId, customerName, channel, openedAt } = request;
  return {
    title: `Review ${business.name}`,
    description: "How did we do? It takes two taps.",
    business,
    token,
    optOutUrl,
    submissionKey: createToken(),
    firstName: customerId && getFirstName(customerName),
    publicName: customerId && getPublicName(customerName),
    asksForName: !customerId,
    asksForReferrer: !customerId || !(await hasReferralAnswer({ services, business }, customerId)),
    script: openedAt ? null : reportOpenedScript,
    reportsOnLoad: channel === "qr",
  };
}

function renderClosedLinkPage(response, { business, state, optOutUrl }, typedText) {
  renderPage(response, "reviewLinkClosed", {
    ...CLOSED_LINK_PAGES[state],
    status: 410,
    business,
    optOutUrl,
    typedText: typeof typedText === "string" ? typedText.trim() : null,
  });
}

function renderThanksPage(response, token, { link, ...submission }) {
  renderPage(response, "reviewThanks", {
    title: `Thank you, ${getFirstName(submission.review.customerName)}!`,
    business: link.business,
    optOutUrl: link.optOutUrl,
    token,
    ...submission,
  });
}

export function createReviewLinkRouter(services) {
  const router = createRouter();
  router.use("/r", setTokenPageHeaders);

  router.get("/r/:token", async ({ params: { token } }, response) => {
    const link = await requireReviewLink({ services }, token);
    if (link.state !== "open") return renderClosedLinkPage(response, link);
    renderPage(response, "reviewForm", await loadFormPage(services, token, link));
  });

  router.post("/r/:token", async ({ params: { token }, body }, response) => {
    try {
      renderThanksPage(response, token, await submitReview(services, token, body));
    } catch (error) {
      const link = await requireReviewLink({ services }, token);
      if (link.state !== "open") return renderClosedLinkPage(response, link, body.text);
      renderRefusedForm(response, "reviewForm", await loadFormPage(services, token, link), error);
    }
  });

  router.post("/r/:token/opened", async ({ params: { token } }, response) => {
    await runTransaction({ services }, async (scope) => {
      const { business, request, state } = await requireReviewLink(scope, token);
      if (state === "open") await markRequestOpened({ ...scope, business }, request);
    });
    response.sendStatus(204);
  });

  return router;
}
