import { getButton } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';

test('10. four taps at 0.5 s intervals show 120 BPM', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Increase tempo').click();
  const { x, y } = await getButton(page, 'Tap').boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;

  const sendMouseEvent = (type, seconds) =>
    devTools.send('Input.dispatchMouseEvent', {
      type,
      x: x + 40,
      y: y + 20,
      button: 'left',
      clickCount: 1,
      timestamp: startSeconds + seconds,
    });

  // Each press is held longer than the last, so only the touch-down times give 120.
  for (const tapIndex of [0, 1, 2, 3]) {
    await sendMouseEvent('mousePressed', tapIndex * 0.5);
    await sendMouseEvent('mouseReleased', tapIndex * 0.6);
  }

  await expect(page.getByTestId('bpm')).toHaveText('120');
});
