import { mapWeekdays } from "sentby-functions/contracts/openingHours.js";
import { BUSINESS_INPUT } from "../fixtures.js";

export const businessSamples = {
  async createBusiness({ createUser }) {
    return { client: await createUser(), input: { ...BUSINESS_INPUT, address: "12 Alder St" } };
  },

  async updateBusinessProfile({ owner }) {
    const input = {
      ...BUSINESS_INPUT,
      description: "Family-run since 1998.",
      website: "example.com",
      googleReviewUrl: "https://g.page/r/example/review",
    };
    return { client: owner, input };
  },

  async setOpeningHours({ owner }) {
    const openingHours = mapWeekdays(() => [{ opensAt: "08:00", closesAt: "17:00" }]);
    return { client: owner, input: { openingHours } };
  },

  skipSetupStep: async ({ owner }) => ({ client: owner, input: { stepName: "logo" } }),

  /** The client is bound to a second business of the same owner, so that the fixture survives. */
  async deleteBusiness({ owner, getBusiness }) {
    const { name } = await getBusiness();
    const { businessId } = await owner.createBusiness({ ...BUSINESS_INPUT, name });
    return { client: owner.withBusiness(businessId), input: { confirmationName: name } };
  },
};
