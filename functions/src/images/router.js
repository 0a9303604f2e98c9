import { getDocument } from "../core/documents.js";
import { getBusinessReference } from "../core/records.js";
import { createNotFoundRefusal } from "../core/refusals.js";
import { createRouter } from "../pages/createRouter.js";

export function createImageRouter(services) {
  const router = createRouter();

  router.get("/i/:businessId/:imageId", async (request, response) => {
    const scope = { services };
    const { businessId, imageId } = request.params;
    const images = getBusinessReference(scope, businessId).collection("images");
    const image = await getDocument(scope, images.doc(imageId));
    if (!image) throw createNotFoundRefusal();
    response
      .set("Cache-Control", "public, max-age=31536000, immutable")
      .set("Cross-Origin-Resource-Policy", "cross-origin")
      .type("jpeg")
      .send(image.bytes);
  });

  return router;
}
