import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import { useWords } from '../../i18n/useWords';
import { backToTab } from '../../navigation/actions';
import { showToast } from '../../providers/toast';
import { findNewFavorites, findNewSettings } from '../../services/transfer/merge';
import type { ParsedFile } from '../../services/transfer/parseResult';
import {
  buildPreview,
  createSelectedHikes,
  type PreviewHike,
} from '../../services/transfer/preview';
import { useAppSelector } from '../../store/hooks';
import { importData } from '../../store/importData';
import { selectFavorites, selectHikes, selectSettings } from '../../store/selectors';
import { Footer } from '../Common/Body';
import { Button } from '../Common/Button';
import { useOneAtATime } from '../Common/useOneAtATime';
import { useSave } from '../Common/useSave';
import { useDiscardGuard } from '../LogHike/useDiscardGuard';
import { EditHikeSheet } from './EditHikeSheet';
import { PreviewList } from './PreviewList';

export function ImportPreview({ files }: { files: readonly ParsedFile[] }) {
  const { t } = useWords();
  const save = useSave();
  const [runExclusive] = useOneAtATime();
  const storedHikes = useAppSelector(selectHikes);
  const newFavoriteCount = findNewFavorites(useAppSelector(selectFavorites), files).length;
  const newSettingCount = Object.keys(
    findNewSettings(useAppSelector(selectSettings), files),
  ).length;

  const [initialHikes] = useState(() => buildPreview(files, storedHikes, randomUUID));
  const [hikes, setHikes] = useState(initialHikes);
  const [editedHike, setEditedHike] = useState<PreviewHike>();
  const { leaveScreen, discardDialog } = useDiscardGuard(hikes !== initialHikes);

  const selectedCount = hikes.filter((hike) => hike.isSelected).length;
  const hasChanges = selectedCount + newFavoriteCount + newSettingCount > 0;

  const replaceHike = useCallback((updated: PreviewHike) => {
    setHikes((current) => current.map((hike) => (hike.key === updated.key ? updated : hike)));
  }, []);

  async function confirmImport() {
    const newHikes = createSelectedHikes(hikes, new Date().toISOString());
    if (!(await save(importData(newHikes, files)))) return;
    showToast(
      'success',
      selectedCount > 0 ? t('transfer.added', { count: selectedCount }) : t('transfer.restored'),
    );
    leaveScreen(backToTab('History'));
  }

  function getConfirmLabel() {
    if (selectedCount > 0) return t('transfer.confirm', { count: selectedCount });
    return t(hasChanges ? 'transfer.confirmRest' : 'transfer.nothingToAdd');
  }

  const notes: string[] = [t('transfer.nothingYet')];
  if (newFavoriteCount > 0) notes.push(t('transfer.favorites', { count: newFavoriteCount }));
  if (newSettingCount > 0) notes.push(t('transfer.settings'));

  return (
    <>
      <PreviewList
        hikes={hikes}
        files={files}
        notes={notes}
        onChange={replaceHike}
        onEdit={setEditedHike}
      />
      <Footer>
        <Button
          grow
          testID="import-confirm"
          label={getConfirmLabel()}
          disabled={!hasChanges}
          onPress={() => runExclusive(confirmImport)}
        />
      </Footer>
      {editedHike && (
        <EditHikeSheet
          hike={editedHike}
          onChange={replaceHike}
          onClose={() => setEditedHike(undefined)}
        />
      )}
      {discardDialog}
    </>
  );
}
