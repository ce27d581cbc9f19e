import { useEffect, useState } from 'react';
import type { Files, PickedFile } from '../../device/device';
import { useDevice } from '../../providers/device';
import { runTimeSliced } from '../../services/timeSlicing';
import { MAX_FILE_BYTES } from '../../services/transfer/limits';
import { parseFile } from '../../services/transfer/parseFile';
import { rejectFile, type ParsedFile } from '../../services/transfer/parseResult';

// Rendering the progress after every small file would take longer than parsing it.
const PROGRESS_INTERVAL_MS = 500;

async function loadFile(file: PickedFile, fileSystem: Files, signal: AbortSignal) {
  if (file.size > MAX_FILE_BYTES) return rejectFile('tooLarge');
  try {
    const bytes = await fileSystem.read(file);
    // An Android document provider may report no size.
    if (bytes.length > MAX_FILE_BYTES) return rejectFile('tooLarge');
    return await runTimeSliced(parseFile(bytes, new Date()), signal);
  } catch {
    return rejectFile('readFailed');
  }
}

/** Parses `pickedFiles` sequentially, so that only one is in memory. Unmounting aborts the work. */
export function useParsedFiles(pickedFiles: readonly PickedFile[]): ParsedFile[] {
  const fileSystem = useDevice().files;
  const [parsedFiles, setParsedFiles] = useState<ParsedFile[]>([]);

  useEffect(() => {
    const controller = new AbortController();

    async function loadFiles() {
      const results: ParsedFile[] = [];
      let lastUpdateTime = Date.now();
      for (const file of pickedFiles) {
        const result = await loadFile(file, fileSystem, controller.signal);
        if (!result || controller.signal.aborted) return;
        results.push({ ...result, fileName: file.name });
        if (Date.now() - lastUpdateTime >= PROGRESS_INTERVAL_MS) {
          lastUpdateTime = Date.now();
          setParsedFiles([...results]);
        }
      }
      setParsedFiles(results);
    }

    void loadFiles();
    return () => controller.abort();
  }, [pickedFiles, fileSystem]);

  return parsedFiles;
}
