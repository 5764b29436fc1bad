import { getRunState } from '../support/runState';
import { test } from '../support/screenshotFixtures';

test('Privacy page', async ({ phone, language, capture }) => {
  await phone.page.goto(`${getRunState().apiUrl}/privacy?language=${language}`);
  await capture('privacy', { height: 1500 });
});
