import { closeOverlayWith, getButton, pressPanelButton } from '../support/appActions.ts';
import { expect, expectNoAxeViolations, test } from '../support/browserTest.ts';

async function openSettings(page) {
  await page.goto('/');
  await getButton(page, 'Settings').click();
}

function waitForDeleteResponse(page) {
  return page.waitForResponse((response) => response.request().method() === 'DELETE');
}

test.beforeEach(({ page }) => openSettings(page));

test('a sign-in survives a relaunch, and sign-out ends it on the server', async ({ page }) => {
  await getButton(page, 'Sign in with Google').click();
  await expect(page.getByTestId('account-name')).toContainText('Robin Ashby');
  await openSettings(page);
  await expectNoAxeViolations(page);

  const signOutResponse = waitForDeleteResponse(page);
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in with Google')).toBeVisible();

  const request = (await signOutResponse).request();
  const reuseResponse = await page.request.delete(new URL('/account', request.url()).href, {
    headers: { authorization: request.headers().authorization },
  });
  expect(reuseResponse.status()).toBe(401);
});

test('deleting the account fails offline and succeeds on a retry', async ({ page }) => {
  await getButton(page, 'Sign in with Apple').click();
  await getButton(page, 'Delete account').click();

  await pressPanelButton(page, 'Go offline');
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('alert')).toContainText('Couldn’t delete your account');

  await pressPanelButton(page, 'Go online');
  const deleteResponse = waitForDeleteResponse(page);
  await closeOverlayWith(page, 'Delete');
  expect((await deleteResponse).status()).toBe(204);
  await expect(getButton(page, 'Sign in with Apple')).toBeVisible();
});
