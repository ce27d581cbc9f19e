import { useState } from 'react';
import { useWords } from '../../i18n/useWords';
import { deleteHike } from '../../store/edits';
import { IconButton } from '../Common/IconButton';
import { Dialog } from '../Common/Overlay/Dialog';
import { useSave } from '../Common/useSave';

export function DeleteHike({ id, onDeleted }: { id: string; onDeleted(): void }) {
  const { t } = useWords();
  const save = useSave();
  const [isAsking, setIsAsking] = useState(false);

  async function confirm() {
    if (await save(deleteHike(id))) onDeleted();
  }

  return (
    <>
      <IconButton
        testID="hike-delete"
        icon="trash-outline"
        tone="challenging"
        label={t('hike.delete')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={t('hike.deleteTitle')}
          body={t('hike.deleteBody')}
          confirmLabel={t('hike.deleteConfirm')}
          onConfirm={confirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
