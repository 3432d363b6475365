import { getResultCard, openRecognize } from '../recognition/recognitionActions.ts';
import { getButton, pressPanelButton } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';

test('5. a denied microphone is explained, offers settings and counts no use', async ({ page }) => {
  await openRecognize(page);
  await pressPanelButton(page, 'Deny microphone');

  await getButton(page, 'Listen').click();

  await expect(getResultCard(page)).toContainText('Tactwell needs the microphone');
  await expect(page.getByText('10 of 10 free uses left today')).toBeVisible();
  await getButton(page, 'Open settings').click();
  await expect(page.locator('#panel')).toContainText('System settings opened: 1');
});
