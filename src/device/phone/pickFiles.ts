import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../device';

export const pickFiles: Files['pick'] = async () => {
  // Any type, as phones don't know GPX. No copies, so that a file over the limit is never read.
  const { assets } = await getDocumentAsync({
    type: '*/*',
    multiple: true,
    copyToCacheDirectory: false,
    base64: false,
  });
  return (assets ?? []).map(({ name, uri, size = 0 }) => ({ name, uri, size }));
};
