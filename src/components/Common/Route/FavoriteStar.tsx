import type { ViewStyle } from 'react-native';
import { useWords } from '../../../i18n/useWords';
import { fullName, type Route } from '../../../services/route';
import { toggleFavorite } from '../../../store/edits';
import { useAppSelector } from '../../../store/hooks';
import { selectFavoriteIds } from '../../../store/selectors';
import { IconButton } from '../IconButton';
import { useSave } from '../useSave';

export function FavoriteStar({ route, style }: { route: Route; style?: ViewStyle }) {
  const { t, language } = useWords();
  const save = useSave();
  const isFavorite = useAppSelector((state) => selectFavoriteIds(state).has(route.id));
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      tone={isFavorite ? 'accent' : 'outline'}
      label={t(isFavorite ? 'routes.unstar' : 'routes.star', { name: fullName(route, language) })}
      onPress={() => save(toggleFavorite(route.id))}
      style={style}
    />
  );
}
