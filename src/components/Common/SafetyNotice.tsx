import { useWords } from '../../i18n/useWords';
import { Stack } from './Layout';
import { Note } from './Note';

export function SafetyNotice({ isProminent }: { isProminent?: boolean }) {
  const { t } = useWords();
  const look = isProminent ? ({ variant: 'body', tone: 'text' } as const) : {};
  return (
    <Stack gap={isProminent ? 'lg' : 'sm'}>
      <Note icon="warning-outline" tone="text" {...look}>
        {t('common.safety.guide')}
      </Note>
      <Note icon="partly-sunny-outline" {...look}>
        {t('common.safety.check')}
      </Note>
      <Note icon="map-outline" {...look}>
        {t('common.safety.maps')}
      </Note>
    </Stack>
  );
}
