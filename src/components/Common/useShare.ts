import type { Sharing } from '../../device/device';
import { useWords } from '../../i18n/useWords';
import { useDevice } from '../../providers/device';
import { showToast } from '../../providers/toast';
import { useOneAtATime } from './useOneAtATime';

/** One share at a time, as Android rejects a second while the sheet is open. */
export function useShare() {
  const { t } = useWords();
  const { sharing } = useDevice();
  const [run, isSharing] = useOneAtATime();

  const share = (task: (sharing: Sharing) => Promise<unknown>) =>
    run(() => task(sharing)).catch(() => showToast('error', t('common.shareFailed')));

  return [share, isSharing] as const;
}

export type RunShare = ReturnType<typeof useShare>[0];
