/** A browser on a profile that lasts for the test, so that it can be closed or killed and started again. */
export async function startBrowser(playwright, info, { profile = 'profile', ...options } = {}) {
  const { launchOptions, baseURL, viewport, hasTouch, locale, serviceWorkers } = info.project.use;
  const settings = { ...launchOptions, baseURL, viewport, hasTouch, locale, serviceWorkers, ...options };
  const context = await playwright.chromium.launchPersistentContext(info.outputPath(profile), settings);
  const { processInfo } = await (await context.browser().newBrowserCDPSession()).send('SystemInfo.getProcessInfo');

  /** Ends all of its processes at once, with no chance to write anything more. */
  async function kill() {
    const closed = context.waitForEvent('close');
    process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
    await closed;
  }
  return { context, page: context.pages()[0], kill };
}
