import {
  chooseSortOption,
  getSongRows,
  importSamples,
  launchOnMusicTab,
} from '../library/libraryActions.ts';
import { expect, test } from '../support/browserTest.ts';

const MP3_ROW = /Slow Start.*Odd Meter Club.*0:05/;
const WAV_ROW = /take #1 100%.*Unknown artist.*0:01/;

test('2. an imported MP3 and WAV show their durations and sort by them', async ({ page }) => {
  await launchOnMusicTab(page);

  await importSamples(page, 'vbr-no-xing.mp3', 'take #1 100%.wav');
  await expect(getSongRows(page)).toHaveText([MP3_ROW, WAV_ROW]);

  await chooseSortOption(page, 'Duration');
  await expect(getSongRows(page)).toHaveText([WAV_ROW, MP3_ROW]);
});
