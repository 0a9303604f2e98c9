import { FUNCTIONS_BASE_URL } from "../../dev/backend/addresses.js";
import { demoUsers } from "../../dev/seed/logins.js";
import { callControl, waitForIdle } from "./previewPage.js";

const DEFAULT_BUSINESS_NAME_BY_LOGIN = {
  owner: "Harbor Plumbing",
  fieldPro: "Harbor Plumbing",
  officePro: "Harbor Plumbing",
  newOwner: "Elm Street Dental",
};

/** Business names are not unique, so this returns the one that `userId` is a member of. */
async function findBusinessId({ firestore }, userId, businessName) {
  const businesses = await firestore
    .collection("businesses")
    .where("name", "==", businessName)
    .get();
  const membershipRefs = businesses.docs.map(({ ref }) =>
    ref.collection("memberships").doc(userId),
  );
  const memberships = businesses.empty ? [] : await firestore.getAll(...membershipRefs);
  const membership = memberships.find((snapshot) => snapshot.get("status") === "active");
  if (!membership) {
    throw new Error(
      `userId=${userId} is not an active member of a business named "${businessName}"`,
    );
  }
  return membership.ref.parent.parent.id;
}

/** Signs in as the scene's `login`, opens its `business`, and returns the argument of `show`. */
export async function createSceneContext({ scene, page, backend, variantName }) {
  const context = {
    page,
    backend,
    variantName,
    pagesBaseUrl: `${FUNCTIONS_BASE_URL}/servePages`,
    client: null,
    businessId: null,
    signIn,
    openAccount,
    navigate: (routeName, params) => callControl(page, "navigate", routeName, params),
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    waitForIdle: () => waitForIdle(page),
  };

  async function signIn(login) {
    const contact = demoUsers[login]?.contact ?? login;
    context.client = await backend.signIn({ contact });
    if (scene.isWebPage || (await callControl(page, "getUserId")) === context.client.userId) return;
    await callControl(page, "signIn", await backend.createSignInToken(contact));
  }

  async function openAccount(businessName) {
    context.businessId =
      businessName && (await findBusinessId(backend.services, context.client.userId, businessName));
    context.client = context.client.withBusiness(context.businessId ?? undefined);
    if (!scene.isWebPage) await callControl(page, "openAccount", context.businessId);
  }

  const { login = "owner", business = DEFAULT_BUSINESS_NAME_BY_LOGIN[login] } = scene;
  if (login !== null) {
    await signIn(login);
    if (scene.isAccountPicker) await callControl(page, "openAccountPicker");
    else if (business !== undefined) await openAccount(business);
  } else if (!scene.isWebPage) {
    await callControl(page, "signOut");
  }
  return context;
}
