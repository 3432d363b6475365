import { getVolumeSlider, openNoiseTab, saveMix, turnOnSound } from '../mixer/mixerActions.ts';
import { getButton } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';

test('8. a saved mix loads with the same volumes after a relaunch', async ({ page }) => {
  await openNoiseTab(page);
  await turnOnSound(page, 'Rain', 0.8);
  await turnOnSound(page, 'Fan', 0.3);
  await saveMix(page, 'Night');

  await openNoiseTab(page);
  await turnOnSound(page, 'Birds');
  await getButton(page, /^Night/).click();

  await expect(page.getByRole('switch', { checked: true })).toHaveText(['Rain80%', 'Fan30%']);
  await expect(getVolumeSlider(page, 'Rain')).toHaveAttribute('aria-valuenow', '80');
  await expect(getVolumeSlider(page, 'Fan')).toHaveAttribute('aria-valuenow', '30');
});
