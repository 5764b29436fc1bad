import { expect, type Locator, type Page } from '@playwright/test';

import type { Translate } from '../../mobile/src/locales/types';
import type { Housekeeper, Manager } from './hostel';
import { emulatePhone } from './phoneEmulation';
import { getRunState } from './runState';

const LONG_PRESS_DURATION_MS = 800;

type Role = Parameters<Page['getByRole']>[0];

export type PhoneUser =
  Pick<Manager, 'email' | 'password'> | Pick<Housekeeper, 'code' | 'username' | 'password'>;

/** The app in its own browser context. A string name must match whole; a RegExp may match a part. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly t: Translate,
  ) {}

  async launchApp(): Promise<void> {
    const { apiUrl, previewUrl } = getRunState();
    await emulatePhone(this.page);
    await this.page.addInitScript(`globalThis.TOPSHEET_API_URL = '${apiUrl}';`);
    await this.page.goto(previewUrl);
  }

  /** Restarts in airplane mode. Only the app's own files load, as they are on a real phone. */
  async restartOffline(): Promise<void> {
    const apiPattern = `${getRunState().apiUrl}/**`;
    await this.page.route(apiPattern, (route) => route.abort());
    await this.setOffline(false);
    await this.page.reload();
    await this.page.getByRole('heading').first().waitFor();
    await this.setOffline(true);
    await this.page.unroute(apiPattern);
  }

  getByRole(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.getByRole('button', name);
  }

  getRoomCard(roomName: string): Locator {
    return this.page.getByTestId(`room-${roomName}`);
  }

  /** Ignores the screens that the navigator keeps mounted behind the current one. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).tap();
  }

  async openTab(name: string): Promise<void> {
    // A tab's name continues with its badge count.
    await this.getByRole('tab', new RegExp(`^${name}`)).tap();
  }

  async longPress(target: Locator): Promise<void> {
    await target.click({ delay: LONG_PRESS_DURATION_MS });
  }

  /** Scrolls a virtualized list by `stepPixels` at a time, until `target` is mounted. */
  async scrollUntilMounted(target: Locator, stepPixels: number): Promise<void> {
    await this.page.mouse.move(100, 400);
    await expect(async () => {
      if ((await target.count()) === 0) await this.page.mouse.wheel(0, stepPixels);
      await expect(target).toBeAttached({ timeout: 200 });
    }).toPass({ intervals: [0] });
  }

  async fillField(label: string, value: string): Promise<void> {
    await this.getByRole('textbox', label).fill(value);
  }

  /** Airplane mode. */
  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Goes from Welcome through the sign-in form of the user's role. */
  async signIn(user: PhoneUser): Promise<void> {
    const { t } = this;
    if ('email' in user) {
      await this.tapButton(t('auth.welcome.manager'));
      await this.fillField(t('auth.email'), user.email);
    } else {
      await this.tapButton(t('auth.welcome.housekeeper'));
      await this.fillField(t('auth.housekeeper.code'), user.code);
      await this.fillField(t('auth.housekeeper.username'), user.username);
    }
    await this.fillField(t('auth.password'), user.password);
    await this.tapButton(t('auth.signIn'));
    await expect(this.getByRole('textbox', t('auth.password'))).toBeHidden();
  }
}
