import { idSchema } from "../contracts/fields.js";
import { getGroupPagePath } from "../contracts/groups.js";
import { createRouter } from "../pages/createRouter.js";
import { formatBusinessSubtitle } from "../pages/formatBusinessSubtitle.js";
import { getPageUrl } from "../pages/pageUrls.js";
import { renderPage } from "../pages/renderPage.js";
import { loadGroupDirectory } from "./groupDirectory.js";

export function createGroupRouter(services) {
  const router = createRouter();

  router.get(getGroupPagePath(":groupId"), async (request, response, next) => {
    const { groupId } = request.params;
    const { success, data: cursor } = idSchema.optional().safeParse(request.query.from);
    if (!success) return next();
    const scope = { services, now: services.clock.getNow() };
    const directory = await loadGroupDirectory(scope, { groupId, cursor });
    response.set("Cache-Control", "no-cache");
    renderPage(response, "group", {
      ...directory,
      variant: "profile",
      title: directory.group.name,
      description: directory.group.description,
      pageUrl: getPageUrl(services, getGroupPagePath(groupId)),
      isFirstPage: !cursor,
      formatBusinessSubtitle,
    });
  });

  return router;
}
