import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../i18n/useWords';
import { useDevice } from '../../providers/device';
import { showToast } from '../../providers/toast';
import { MAX_FILE_COUNT } from '../../services/transfer/limits';
import { useOneAtATime } from '../Common/useOneAtATime';

/** Returns a handler that opens the file picker, then the Import screen with the picked files. */
export function useStartImport() {
  const { t } = useWords();
  const navigation = useNavigation();
  const device = useDevice();
  const [runExclusive] = useOneAtATime();

  async function pickFiles() {
    const files = await device.files.pick();
    if (files.length > MAX_FILE_COUNT) {
      showToast(
        'error',
        t('transfer.tooManyFiles', { count: files.length, limit: MAX_FILE_COUNT }),
      );
    } else if (files.length > 0) {
      navigation.navigate('Import', { files });
    }
  }

  return () => runExclusive(pickFiles).catch(() => showToast('error', t('transfer.pickFailed')));
}
