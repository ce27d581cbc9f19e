import { useWords } from '../../i18n/useWords';
import { Dialog } from '../Common/Overlay/Dialog';

export function DiscardDialog({ onConfirm, onClose }: { onConfirm(): void; onClose(): void }) {
  const { t } = useWords();
  return (
    <Dialog
      title={t('hike.discardTitle')}
      body={t('hike.discardBody')}
      cancelLabel={t('hike.keepEditing')}
      confirmLabel={t('hike.discard')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
