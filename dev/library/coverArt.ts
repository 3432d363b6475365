const COVER_COUNT = 24;
const COVER_PIXELS = 360;

const coverByIndex = new Map<number, Promise<string>>();

/** Draws a sun over hills on a 12 × 12 grid. */
async function drawCover(index: number): Promise<string> {
  const canvas = new OffscreenCanvas(COVER_PIXELS, COVER_PIXELS);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2D context');

  const hue = 200 + index * 137;
  const shapes = [
    { color: `hsl(${hue} 35% 74%)`, path: 'M0 0h12v12H0z' },
    { color: 'hsl(38 85% 64%)', path: `M${2 + (hue % 5)} 4.5a2 2 0 0 0 4 0a2 2 0 0 0-4 0` },
    { color: `hsl(${hue} 40% 30%)`, path: 'M0 8q3-3 6 0t6 0v4H0z' },
  ];
  context.scale(COVER_PIXELS / 12, COVER_PIXELS / 12);
  for (const { color, path } of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return URL.createObjectURL(await canvas.convertToBlob());
}

export function getCoverUri(assetId: string): Promise<string> {
  const index = Number(assetId) % COVER_COUNT;
  const cover = coverByIndex.get(index) ?? drawCover(index);
  coverByIndex.set(index, cover);
  return cover;
}
