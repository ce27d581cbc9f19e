import { File } from 'expo-file-system';
import type { Files } from '../device';
import { pickFiles } from './pickFiles';

export const files: Files = { pick: pickFiles, read: async ({ uri }) => new File(uri).bytes() };
