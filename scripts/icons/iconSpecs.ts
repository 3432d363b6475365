/** A logo centred on a tile, which is centred on a transparent canvas. Sizes are in points. */
export interface IconSpec {
  path: string;
  pixelRatio: number;
  canvasSize: number;
  tileSize: number;
  tileRadius: number;
  tileColor: string;
}

const GREEN = '#0D7A42';
const ANDROID_RESOURCES = 'apps/mobile/android/app/src/main/res';
const ANDROID_PIXEL_RATIOS = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'apps/mobile/ios/Tactwell/Images.xcassets';
const LAUNCH_TILE = { tileSize: 112, tileRadius: 28, tileColor: GREEN };

const androidSpecs = Object.entries(ANDROID_PIXEL_RATIOS).flatMap(([density, pixelRatio]) => [
  {
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    pixelRatio,
    canvasSize: 48,
    tileSize: 44,
    tileRadius: 11,
    tileColor: GREEN,
  },
  {
    // Launchers show the central 72 dp of a 108 dp adaptive icon layer.
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    pixelRatio,
    canvasSize: 108,
    tileSize: 72,
    tileRadius: 0,
    tileColor: 'transparent',
  },
  {
    path: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
    pixelRatio,
    canvasSize: 288,
    ...LAUNCH_TILE,
  },
]);

const iosSpecs = [
  {
    // The App Store requires an opaque square; iOS rounds the corners.
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    pixelRatio: 1,
    canvasSize: 1024,
    tileSize: 1024,
    tileRadius: 0,
    tileColor: GREEN,
  },
  ...[2, 3].map((pixelRatio) => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${pixelRatio}x.png`,
    pixelRatio,
    canvasSize: LAUNCH_TILE.tileSize,
    ...LAUNCH_TILE,
  })),
];

export const ICON_SPECS: IconSpec[] = [...androidSpecs, ...iosSpecs];
