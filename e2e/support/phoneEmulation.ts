import type { Page } from '@playwright/test';

/** The status bar and the home bar of a phone without a home button. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Runs in the page. Registers Inter under a name that leads the preview's system font stack. */
function registerSystemFont(): void {
  const styles = { 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold', 800: 'ExtraBold' };
  for (const [weight, style] of Object.entries(styles)) {
    document.fonts.add(new FontFace('BlinkMacSystemFont', `local(Inter-${style})`, { weight }));
  }
}

/** Gives `page` a phone's safe areas and a system font with a phone's proportions. */
export async function emulatePhone(page: Page): Promise<void> {
  await page.addInitScript(registerSystemFont);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}
