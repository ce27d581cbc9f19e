import { useWords } from '../../i18n/useWords';
import { showToast } from '../../providers/toast';
import { useAppStore } from '../../store/hooks';
import { selectLastChange } from '../../store/lastChangeSlice';
import { cardName } from '../Cards/cardWords';

/** Announces a save and its new cards, where the hiker doesn't go on to see them in History. */
export function useSavedToast() {
  const words = useWords();
  const { t } = words;
  const store = useAppStore();

  return () => {
    const newCards = selectLastChange(store.getState())?.newCards ?? [];
    const cards = newCards.map((card) => cardName(card, words)).join(t('terms.listSeparator'));
    showToast('success', cards ? t('hike.savedWithCards', { cards }) : t('hike.saved'));
  };
}
