import { isUndefined, omitBy } from "es-toolkit";
import { completeSetupStep, updateBusiness } from "../core/businessScope.js";
import { parsePhone } from "../core/input.js";
import { deleteImage, storeImage } from "../images/images.js";

async function replaceLogo(scope, logoBase64) {
  const logo = logoBase64 && (await storeImage(scope, logoBase64, "logoBase64"));
  if (scope.business.logoImageId) deleteImage(scope, scope.business.logoImageId);
  updateBusiness(scope, { logoUrl: logo?.url ?? null, logoImageId: logo?.imageId ?? null });
  if (logo) completeSetupStep(scope, "logo");
}

/** Changes the fields that the input has. Null clears an optional field. */
export async function updateBusinessProfile(scope) {
  const { business, input } = scope;
  const { businessId, logoBase64, ...changes } = omitBy(input, isUndefined);
  if (changes.phone) {
    changes.phone = parsePhone(changes.phone, changes.countryCode ?? business.countryCode);
  }
  if (logoBase64 !== undefined) await replaceLogo(scope, logoBase64);
  updateBusiness(scope, { ...changes, "setupSteps.profile": true });
}
