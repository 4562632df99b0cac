/** Throws unless `apiUrl` is an HTTPS URL. */
function assertReleaseApiUrl(apiUrl = '') {
  if (apiUrl.startsWith('https://') && URL.canParse(apiUrl)) return;
  throw new Error(
    `SPINEOUT_API_URL must be an https:// URL in a release build, received "${apiUrl}"`,
  );
}

module.exports = { assertReleaseApiUrl };
