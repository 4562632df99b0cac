import { findAxeViolations, findSmallTargets } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { MAIN_SCREENS, openScreen } from './support/main-screens';

async function findViolations(page) {
  return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}

test('Sign in has no serious accessibility violation', async ({ openDevice }) => {
  const { page } = await openDevice();

  await page.getByText('Forgot password?').waitFor();

  expect(await findViolations(page)).toEqual([]);
});

for (const screen of MAIN_SCREENS) {
  test(`${screen.name} has no serious accessibility violation`, async ({ openDevice }) => {
    const device = await openDevice({ reducedMotion: 'reduce' });

    await openScreen(device, screen);

    expect(await findViolations(device.page)).toEqual([]);
  });
}
