import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import townListAsset from "../../assets/towns.tsv";
import { createTownsService } from "../createTownsService";

export const towns = createTownsService(async () => {
  // A release build copies the asset out of the app package; it needs no network.
  const { localUri } = await Asset.fromModule(townListAsset).downloadAsync();
  return new File(localUri).text();
});
