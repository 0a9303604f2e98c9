/** Returns the absolute URL of `path`. `pagesBaseUrl` may itself end in a path. */
export function getPageUrl({ settings }, path) {
  return `${settings.pagesBaseUrl}${path}`;
}
