import express from "express";

export function createFakeBillingApp(services) {
  const app = express();
  app.post("/status", async (request, response) => {
    const { businessId, status } = request.body;
    await services.firestore.doc(`businesses/${businessId}`).update({ subscriptionStatus: status });
    response.json({ status });
  });
  return app;
}
