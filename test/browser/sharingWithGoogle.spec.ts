import { pushSampleRecords } from '../support/syncApi';
import { generateEmail } from '../support/users';
import { getField } from './support/accountFlows';
import { pressButton } from './support/fixtures';
import { test } from './support/providerFixtures';
import { expectHeading } from './support/raceFlows';
import { createShare } from './support/shareFlows';

test("a link survives Google's full-page redirect", async ({ account, page }) => {
  const { baseSetup } = await pushSampleRecords(account);
  await page.goto(`/app/shared/${await createShare(account, baseSetup)}`);
  await pressButton(page, 'Continue with Google');
  await getField(page, 'Google address').fill(generateEmail());
  await pressButton(page, 'Continue');
  await expectHeading(page, baseSetup.data.name!);
});
