import { test as baseTest, type BrowserContext, expect } from '@playwright/test';

import { createTranslate } from '../../mobile/src/locales/translate';
import type { Translate } from '../../mobile/src/locales/types';
import { Hostel, type Language } from './hostel';
import { collectPageErrors } from './pageErrors';
import { Phone, type PhoneUser } from './phone';
import { createSampleHostel, type SampleHostel } from './sampleHostel';

export { expect };

interface Fixtures {
  /** The language of the phones and the hostels, taken from the project's `locale`. */
  language: Language;
  /** Looks a label up in the app's locale files, in `language`. */
  t: Translate;
  /** A new hostel with a manager and nothing else. */
  hostel: Hostel;
  sample: SampleHostel;
  /** Opens the app on another phone, with its own storage, and signs `user` in if given. */
  openPhone: (user?: PhoneUser) => Promise<Phone>;
  /** A phone that shows Welcome. */
  phone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  language: ({ locale }, use) => use(new Intl.Locale(locale!).language as Language),
  t: ({ language }, use) => use(createTranslate(language)),
  hostel: async ({ language }, use) => use(await Hostel.signUp(language)),
  sample: async ({ language }, use) => use(await createSampleHostel(language)),

  openPhone: async ({ browser, t }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await use(async (user) => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = new Phone(await context.newPage(), t);
      collectPageErrors(phone.page, pageErrors);
      await phone.launchApp();
      if (user) {
        await phone.signIn(user);
      }
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
  phone: async ({ openPhone }, use) => use(await openPhone()),
});
