import type { Hike } from '../hike';
import { findDuplicates, isUnambiguous, type DuplicateKind } from './duplicates';
import type { ParsedFile, ParsedHike } from './parseResult';

export type PreviewStatus = 'toAdd' | 'needsChoice' | 'alreadyLogged' | 'noMatch';

export interface PreviewHike extends ParsedHike {
  /** Also the id of a hike that has none, so that confirming twice cannot add it twice. */
  key: string;
  fileName: string;
  status: PreviewStatus;
  isSelected: boolean;
  /** An exact duplicate cannot be selected. Any other duplicate may be a second real hike. */
  isExactDuplicate: boolean;
}

function getStatus(hike: ParsedHike, duplicateKind: DuplicateKind | undefined): PreviewStatus {
  if (duplicateKind === 'conflicting') return 'needsChoice';
  if (duplicateKind) return 'alreadyLogged';
  if (hike.candidateRouteIds.length === 0) return 'noMatch';
  return isUnambiguous(hike) ? 'toAdd' : 'needsChoice';
}

export function buildPreview(
  files: readonly ParsedFile[],
  storedHikes: readonly Hike[],
  createId: () => string,
) {
  const duplicates = findDuplicates(
    files.map((file) => file.hikes),
    storedHikes,
  );

  return files.flatMap(({ fileName, hikes }) =>
    hikes.map((hike): PreviewHike => {
      const duplicateKind = duplicates.get(hike);
      const status = getStatus(hike, duplicateKind);
      return {
        ...hike,
        key: createId(),
        fileName,
        status,
        isSelected: status === 'toAdd',
        isExactDuplicate: duplicateKind === 'exact',
        ambiguities:
          duplicateKind === 'conflicting'
            ? [...hike.ambiguities, { cause: 'sameDay' }]
            : hike.ambiguities,
      };
    }),
  );
}

/** Converts the selected hikes of `preview` to records. Exported hikes keep their id and timestamps. */
export function createSelectedHikes(preview: readonly PreviewHike[], timestamp: string): Hike[] {
  return preview
    .filter((hike) => hike.isSelected)
    .map(({ key, metadata, details }) => ({
      id: key,
      createdAt: timestamp,
      updatedAt: timestamp,
      ...metadata,
      ...details,
    }));
}
