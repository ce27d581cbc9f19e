import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { Sharing } from '../device';

function deleteExports(exportDirectory: Directory) {
  try {
    if (exportDirectory.exists) exportDirectory.delete();
  } catch {
    // A failed cleanup must not prevent the launch. The next launch retries it.
  }
}

/**
 * The receiving app may read a file after the share sheet closes. An image is therefore kept until
 * the next image is shared, and an export until the next launch.
 */
export function createSharing(): Sharing {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  let previousCapturePath: string | undefined;
  deleteExports(exportDirectory);

  return {
    async shareImage(view, { name, widthPx, heightPx }) {
      // captureRef takes `width` and `height` in points on iOS, and in pixels on Android.
      const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const capturePath = await captureRef(view, {
        format: 'png',
        result: 'tmpfile',
        fileName: name,
        width: widthPx / pixelsPerUnit,
        height: heightPx / pixelsPerUnit,
      });
      if (previousCapturePath) releaseCapture(previousCapturePath);
      previousCapturePath = capturePath;
      // On iOS, `capturePath` has no URL scheme.
      await shareAsync(capturePath.replace(/^\//, 'file:///'), { mimeType: 'image/png' });
    },

    async shareText({ name, mimeType, text }) {
      const file = new File(exportDirectory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
      return 'unknown';
    },
  };
}
