import { createDevAppConfig } from "../createDevAppConfig.js";

export default createDevAppConfig({ platforms: ["ios", "android"] });
