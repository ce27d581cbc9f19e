import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../i18n/useWords';
import { hideToast, showToast } from '../../providers/toast';
import type { Route } from '../../services/route';
import { pickToggled, selectPicks } from '../../store/compareSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button } from '../Common/Button';

export function AddToCompare({ route }: { route: Route }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const picks = useAppSelector(selectPicks);
  const isPicked = picks.includes(route.id);

  function handlePress() {
    hideToast();
    if (!isPicked) dispatch(pickToggled(route.id));
    if (picks.length) navigation.navigate('Compare');
    else showToast('success', t('compare.added'));
  }

  return (
    <Button
      grow
      kind="outline"
      testID="add-to-compare"
      label={t(isPicked ? 'compare.open' : 'compare.add')}
      onPress={handlePress}
    />
  );
}
