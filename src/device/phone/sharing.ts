import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { Sharing } from '../device';

export function createSharing(): Sharing {
  // The receiving app may read a file after the sheet has closed, so it is kept to the next share.
  let releasePrevious: (() => void) | undefined;

  function release() {
    const due = releasePrevious;
    releasePrevious = undefined;
    due?.();
  }

  return {
    async shareImage(view, { name, widthPx, heightPx }) {
      release();
      // iOS takes the size in points, and Android in pixels.
      const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const captured = await captureRef(view, {
        format: 'png',
        result: 'tmpfile',
        fileName: name,
        width: widthPx / unit,
        height: heightPx / unit,
      });
      releasePrevious = () => releaseCapture(captured);
      // iOS returns a bare path.
      await shareAsync(captured.replace(/^\//, 'file:///'), { mimeType: 'image/png' });
    },

    async shareText({ name, mimeType, text }) {
      release();
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      releasePrevious = () => file.exists && file.delete();
      await shareAsync(file.uri, { mimeType });
    },
  };
}
