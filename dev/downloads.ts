import { toPng } from 'html-to-image';
import type { Sharing } from '../src/device/device';

function downloadUrl(fileName: string, href: string) {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Replaces the share sheet with a browser download. */
export const downloads: Sharing = {
  // On the web, captureRef upscales a screen-sized bitmap. toPng renders at `widthPx`.
  async shareImage(view, { name, widthPx }) {
    const element = view as unknown as HTMLElement;
    downloadUrl(`${name}.png`, await toPng(element, { pixelRatio: widthPx / element.offsetWidth }));
  },

  async shareText({ name, mimeType, text }) {
    const objectUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
    downloadUrl(name, objectUrl);
    URL.revokeObjectURL(objectUrl);
    return 'completed';
  },
};
