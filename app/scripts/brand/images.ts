/** Icons and splash logos, at the highest density only: both systems scale them down. */
import sharp from 'sharp';
import { ANDROID_MAIN } from '../paths.ts';
import { IOS_ASSETS } from './settings.ts';

const CLEAR = '#00000000';
const RES = `${ANDROID_MAIN}/res`;

/** `share` is how much of the width the logo may take: launchers and splash screens crop to a circle. */
const IMAGES = [
  { path: `${RES}/mipmap-xxxhdpi/ic_launcher.png`, pixels: 192, share: 0.6, opaque: true },
  {
    path: `${RES}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    pixels: 432,
    share: 0.4,
    opaque: false,
  },
  { path: `${RES}/drawable-xxxhdpi/ic_notification.png`, pixels: 96, share: 0.9, opaque: false },
  { path: `${RES}/drawable-xxxhdpi/bootsplash_logo.png`, pixels: 1152, share: 0.4, opaque: false },
  { path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`, pixels: 1024, share: 0.6, opaque: true },
  { path: `${IOS_ASSETS}/SplashLogo.imageset/logo.png`, pixels: 360, share: 1, opaque: false },
];

/** Contents by path, relative to the app. */
export async function brandImages(logo: string, color: string): Promise<Record<string, Buffer>> {
  const images: Record<string, Buffer> = {};
  for (const { path, pixels, share, opaque } of IMAGES) {
    const side = Math.round(pixels * share);
    const input = await sharp(logo)
      .resize(side, side, { fit: 'contain', background: CLEAR })
      .png()
      .toBuffer();
    const background = opaque ? color : CLEAR;
    const image = sharp({
      create: { width: pixels, height: pixels, channels: 4, background },
    }).composite([{ input }]);
    // The App Store refuses an icon that has an alpha channel.
    images[path] = await (opaque ? image.removeAlpha() : image).png().toBuffer();
  }
  return images;
}
