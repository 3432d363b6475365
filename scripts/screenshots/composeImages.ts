import type { Page } from '@playwright/test';

const STYLE_SHEET = `
  main { display: flex; gap: 24px; width: max-content; }
  img { width: 390px; border: 2px solid #797f7744; border-radius: 40px; }
`;

/** Returns one PNG with `images` side by side on a transparent background. */
export async function composeImages(page: Page, images: Buffer[]): Promise<Buffer> {
  const elements = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(`<style>${STYLE_SHEET}</style><main>${elements.join('')}</main>`);
  return page.locator('main').screenshot({ omitBackground: true });
}
