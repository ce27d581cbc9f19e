import { useWords } from '../../../i18n/useWords';
import { isOvernightAdvised } from '../../../services/overnightAdvice';
import type { Route } from '../../../services/route';
import { Note } from '../Note';

export function OvernightAdvice({ route }: { route: Route }) {
  const { t } = useWords();
  if (!isOvernightAdvised(route)) return null;
  return <Note icon="moon-outline">{t('insight.stayANight')}</Note>;
}
