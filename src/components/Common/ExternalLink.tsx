import { useWords } from '../../i18n/useWords';
import { useDevice } from '../../providers/device';
import { showToast } from '../../providers/toast';
import { Button } from './Button';
import { layout } from './style';

export function ExternalLink({ label, url }: { label: string; url: string }) {
  const { t } = useWords();
  const { network, openLink } = useDevice();

  async function open() {
    try {
      // Opening succeeds offline too, and would leave the hiker on a blank page.
      if (await network.isOffline()) showToast('error', t('common.linkOffline'));
      else await openLink(url);
    } catch {
      showToast('error', t('common.linkFailed'));
    }
  }

  return (
    <Button
      role="link"
      kind="link"
      icon="open-outline"
      label={label}
      onPress={open}
      style={layout.leading}
    />
  );
}
