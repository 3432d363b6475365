import { getButton, openTab } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';
import { chooseClickOption, pickClickOption, setBpm } from './metronomeActions.ts';

test.beforeEach(({ page }) => page.goto('/'));

test('opens with the default settings', async ({ page }) => {
  await expect(page.getByTestId('bpm')).toHaveText('120');
  await expect(getButton(page, /^Click options/)).toHaveAccessibleName(
    'Click options: Time 4/4, Subdivision Quarter, Sound Wood, Count-in Off, Volume 80%',
  );
});

test('follows a slider drag before it is released', async ({ page }) => {
  const slider = page.getByRole('slider', { name: 'Tempo' });
  await slider.hover();
  const { y } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(0, y, { steps: 8 });
  await expect(slider).toHaveAttribute('aria-valuetext', '30 beats per minute');
});

test('repeats a held step ten times a second after 400 ms, with none on release', async ({
  page,
}) => {
  await getButton(page, 'Increase tempo').hover();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.down();
  await page.clock.runFor(1350);
  await page.mouse.up();
  await page.clock.runFor(1000);
  await expect(page.getByTestId('bpm')).toHaveText('130');
});

test('stops a held step at the tempo limit', async ({ page }) => {
  await setBpm(page, 298);
  await getButton(page, 'Increase tempo').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Increase tempo')).toBeDisabled();
  await expect(page.getByTestId('bpm')).toHaveText('300');
});

test('asks for a second tap until the tap sequence times out', async ({ page }) => {
  await getButton(page, 'Tap').click();
  await expect(getButton(page, 'Tap')).toHaveText('Tap again');
  await expect(getButton(page, 'Tap')).toHaveText('Tap');
});

test('shows the picked signature', async ({ page }) => {
  await pickClickOption(page, 'Beats per bar', '7');
  await pickClickOption(page, 'Beat unit', '8');
  await expect(getButton(page, /^Click options/)).toContainText('7/8');
  await expect(page.getByTestId('beat-idle')).toHaveCount(7);
});

test('shows the count-in and then bar 1', async ({ page }) => {
  await chooseClickOption(page, '1 bar');
  await getButton(page, 'Start').click();
  await expect(page.getByTestId('metronome-status')).toHaveText('Count-in 1 of 1');
  await expect(page.getByTestId('metronome-status')).toHaveText('Bar 1');
  await expect(page.getByTestId('beat-active')).toHaveCount(1);
});

test('closes the options sheet on a downward drag', async ({ page }) => {
  await getButton(page, /^Click options/).click();
  await page.getByRole('heading', { name: 'Click options' }).hover();
  await page.mouse.down();
  await page.mouse.move(160, 800, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('while playing', () => {
  test.beforeEach(async ({ page }) => {
    await setBpm(page, 300);
    await getButton(page, 'Start').click();
    await expect(page.getByTestId('beat-active')).toHaveCount(1);
  });

  /** Counts one second of DOM changes, inside the beat indicator and outside it. */
  function countMutations(page) {
    return page.getByTestId('beat-indicator').evaluate(async (indicator) => {
      const counts = { inside: 0, outside: 0 };
      const observer = new MutationObserver((mutations) => {
        for (const { target } of mutations)
          counts[indicator.contains(target) ? 'inside' : 'outside']++;
      });
      // The first wait lets the feedback of the last press finish.
      await new Promise((resolve) => setTimeout(resolve, 1000));
      observer.observe(document.getElementById('root'), {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return counts;
    });
  }

  test('a beat redraws only the indicator', async ({ page }) => {
    const { inside, outside } = await countMutations(page);
    expect(inside).toBeGreaterThan(0);
    expect(outside).toBe(0);
  });

  test('the indicator is not drawn behind another tab', async ({ page }) => {
    await openTab(page, 'Noise');
    expect((await countMutations(page)).inside).toBe(0);
  });
});
