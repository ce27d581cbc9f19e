import { useWords } from '../../i18n/useWords';
import { Body } from '../Common/Body';
import { ExternalLink } from '../Common/ExternalLink';
import { Header } from '../Common/Header';
import { Card, Stack } from '../Common/Layout';
import { Page } from '../Common/Page';
import { CardTitle, Text } from '../Common/Text';

const TOPICS = ['onDevice', 'backups', 'google'] as const;

export function PrivacyScreen() {
  const { t } = useWords();
  return (
    <Page>
      <Header back title={t('settings.privacy.title')} />
      <Body>
        {TOPICS.map((topic) => (
          <Card key={topic}>
            <CardTitle>{t(`settings.privacy.${topic}Title`)}</CardTitle>
            <Text>{t(`settings.privacy.${topic}`)}</Text>
            {topic === 'google' && (
              <Stack gap="none">
                <ExternalLink
                  label={t('settings.privacy.googleTerms')}
                  url="https://maps.google.com/help/terms_maps/"
                />
                <ExternalLink
                  label={t('settings.privacy.googlePolicy')}
                  url="https://policies.google.com/privacy"
                />
              </Stack>
            )}
          </Card>
        ))}
      </Body>
    </Page>
  );
}
