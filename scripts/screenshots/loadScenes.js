import { readdir } from "node:fs/promises";

const SCENES_URL = new URL("scenes/", import.meta.url);

/**
 * Returns the scenes whose name or feature (file name) contains one of `filters`, or all of them
 * without filters. A file that does not load is reported in `failures` and skips only its scenes.
 */
export async function loadScenes(filters = [""]) {
  const scenes = [];
  const failures = [];
  const matchesFilter = (text) => filters.some((filter) => text.includes(filter));

  for (const fileName of (await readdir(SCENES_URL)).filter((name) => name.endsWith(".js"))) {
    const isFeatureSelected = matchesFilter(fileName.slice(0, -".js".length));
    try {
      const { default: featureScenes } = await import(new URL(fileName, SCENES_URL));
      scenes.push(...featureScenes.filter(({ name }) => isFeatureSelected || matchesFilter(name)));
    } catch (error) {
      console.error(`scenes/${fileName} did not load: ${error.message}`);
      if (isFeatureSelected) failures.push(fileName);
    }
  }
  return { scenes, failures };
}
