import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { LatLng } from '../services/route';
import type { Repository } from '../storage/repository';

export interface TileMapProps {
  path: readonly LatLng[];
  start: LatLng;
  summit: LatLng;
  height: number;
  onTilesFailed(): void;
}

export interface Network {
  isOffline(): Promise<boolean>;
  /** Returns the function that stops watching. */
  watch(onChange: (isOffline: boolean) => void): () => void;
}

export interface ImageFile {
  name: string;
  widthPx: number;
  heightPx: number;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Sharing {
  shareImage(view: View, image: ImageFile): Promise<void>;
  /** Resolves to `unknown` if a cancelled share cannot be told from a completed one, as on phones. */
  shareText(file: TextFile): Promise<'completed' | 'unknown'>;
}

export interface PickedFile {
  name: string;
  uri: string;
  size: number;
}

export interface Files {
  /** Empty when the hiker cancels. */
  pick(): Promise<PickedFile[]>;
  read(file: PickedFile): Promise<Uint8Array>;
}

/** All that the app needs from outside itself. An entry point hands it to <App>. */
export interface Device {
  appVersion: string;
  repository: Repository;
  /** Null in a build that can't show a map. */
  TileMap: ComponentType<TileMapProps> | null;
  network: Network;
  sharing: Sharing;
  files: Files;
  openLink(url: string): Promise<unknown>;
}
