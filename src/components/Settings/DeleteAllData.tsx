import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWords } from '../../i18n/useWords';
import { plain } from '../../services/spelling';
import { deleteAllData } from '../../store/lifecycle';
import { Button } from '../Common/Button';
import { Field } from '../Common/Form/Field';
import { TextBox } from '../Common/Form/TextBox';
import { Menu, MenuItem } from '../Common/Menu';
import { Dialog } from '../Common/Overlay/Dialog';
import { useSave } from '../Common/useSave';
import { useShare } from '../Common/useShare';
import { useBackupExport } from './useBackupExport';

function DeleteDialog({ onClose }: { onClose(): void }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const save = useSave();
  const [runShare] = useShare();
  const { exportBackup, backupPrompt } = useBackupExport(runShare);
  const [typed, setTyped] = useState('');
  const word = t('settings.deleteWord');
  const prompt = t('settings.typeToConfirm', { word });

  async function confirm() {
    if (await save(deleteAllData())) navigation.navigate('Tabs', { screen: 'Home' });
  }

  return (
    <Dialog
      title={t('settings.deleteTitle')}
      body={t('settings.deleteBody')}
      confirmLabel={t('settings.deleteConfirm')}
      canConfirm={plain(typed) === plain(word)}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Button
        kind="outline"
        icon="save-outline"
        label={t('settings.backUpFirst')}
        onPress={exportBackup}
      />
      {backupPrompt}
      <Field label={prompt}>
        <TextBox
          testID="delete-word"
          label={prompt}
          autoCapitalize="characters"
          onChangeText={setTyped}
        />
      </Field>
    </Dialog>
  );
}

export function DeleteAllData() {
  const { t } = useWords();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Menu>
        <MenuItem
          isDestructive
          testID="delete-all"
          icon="trash-outline"
          label={t('settings.deleteAll')}
          onPress={() => setIsAsking(true)}
        />
      </Menu>
      {isAsking && <DeleteDialog onClose={() => setIsAsking(false)} />}
    </>
  );
}
