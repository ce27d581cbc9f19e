import { useWords } from '../../i18n/useWords';
import { today } from '../../services/dates';
import { serializeCsv } from '../../services/transfer/csv/serializeCsv';
import { useAppStore } from '../../store/hooks';
import { selectGrowth } from '../../store/selectors';
import type { RunShare } from '../Common/useShare';

export function useCsvExport(runShare: RunShare) {
  const { language } = useWords();
  const store = useAppStore();

  return () =>
    runShare((sharing) =>
      sharing.shareText({
        name: `mitsumine-hikes-${today()}.csv`,
        mimeType: 'text/csv',
        text: serializeCsv(selectGrowth(store.getState()).hikes, language),
      }),
    );
}
