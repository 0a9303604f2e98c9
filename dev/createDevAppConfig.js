import productionConfig from "../app.config.js";

const resolveAssetPath = (assetPath) => `../../${assetPath}`;

/**
 * The production app config for an entry point two directories below the repository root.
 * Config plugins and store identifiers are left out: they apply to native builds only.
 */
export function createDevAppConfig({ platforms }) {
  const { name, slug, version, orientation, userInterfaceStyle, icon, extra } = productionConfig;
  return {
    name,
    slug,
    version,
    orientation,
    userInterfaceStyle,
    extra,
    platforms,
    icon: resolveAssetPath(icon),
    ios: { supportsTablet: productionConfig.ios.supportsTablet },
    web: { favicon: resolveAssetPath(icon) },
  };
}
