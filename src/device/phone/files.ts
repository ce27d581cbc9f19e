import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Files, PickedFile } from '../device';
import { pickFiles } from './pickFiles';

async function readFile({ uri }: PickedFile): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  // On iOS, `uri` is always a temporary copy. On Android it is the user's original file.
  if (Platform.OS === 'ios') file.delete();
  return bytes;
}

export const files: Files = { pick: pickFiles, read: readFile };
