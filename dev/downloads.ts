import { toBlob } from 'html-to-image';
import type { Sharing } from '../src/device/device';

function download(name: string, content: Blob) {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Stands in for the share sheet. */
export const downloads: Sharing = {
  // The browser form of captureRef enlarges a screen-sized picture. This draws at the full size.
  async shareImage(view, { name, widthPx }) {
    const node = view as unknown as HTMLElement;
    const picture = await toBlob(node, { pixelRatio: widthPx / node.offsetWidth });
    if (!picture) throw new Error('The card could not be drawn.');
    download(`${name}.png`, picture);
  },
  shareText: async ({ name, mimeType, text }) =>
    download(name, new Blob([text], { type: mimeType })),
};
