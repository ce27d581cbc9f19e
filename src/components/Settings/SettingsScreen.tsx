import { useNavigation } from '@react-navigation/native';
import { dotted } from '../../i18n/formats';
import { useWords } from '../../i18n/useWords';
import { useDevice } from '../../providers/device';
import { LANGUAGE_CHOICES } from '../../services/settings';
import { changeSettings } from '../../store/edits';
import { useAppSelector } from '../../store/hooks';
import { selectLanguageChoice } from '../../store/selectors';
import { Body } from '../Common/Body';
import { SegmentsField } from '../Common/Form/Segments';
import { Header } from '../Common/Header';
import { Card } from '../Common/Layout';
import { Menu, MenuItem } from '../Common/Menu';
import { Page } from '../Common/Page';
import { SoftText } from '../Common/Text';
import { useSave } from '../Common/useSave';
import { DeleteAllData } from './DeleteAllData';
import { TransferMenu } from './TransferMenu';

export function SettingsScreen() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { appVersion } = useDevice();
  const save = useSave();
  const languageChoice = useAppSelector(selectLanguageChoice);

  return (
    <Page>
      <Header title={t('common.tab.Settings')} />
      <Body>
        <TransferMenu />
        <Menu>
          <MenuItem
            testID="open-calculation"
            icon="calculator-outline"
            label={t('calculation.title')}
            onPress={() => navigate('Calculation')}
          />
          <MenuItem
            testID="open-safety"
            icon="warning-outline"
            label={t('common.safety.title')}
            onPress={() => navigate('Safety')}
          />
          <MenuItem
            testID="open-privacy"
            icon="shield-checkmark-outline"
            label={t('settings.privacy.title')}
            onPress={() => navigate('Privacy')}
          />
          <MenuItem
            testID="replay-onboarding"
            icon="refresh"
            label={t('settings.replayOnboarding')}
            onPress={() => navigate('Onboarding')}
          />
        </Menu>
        <Card>
          <SegmentsField
            label={t('settings.language')}
            options={LANGUAGE_CHOICES}
            value={languageChoice}
            labelOf={(choice) => t(`settings.languageChoice.${choice}`)}
            onChange={(language) => save(changeSettings({ language }))}
          />
        </Card>
        <DeleteAllData />
        <SoftText centred>{dotted(t('terms.appName'), t('terms.appSubtitle'))}</SoftText>
        <SoftText centred>{t('settings.version', { version: appVersion })}</SoftText>
      </Body>
    </Page>
  );
}
