import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../i18n/useWords';
import { getRoute, getUniqueName } from '../../services/catalogue';
import {
  pickingChanged,
  picksCleared,
  selectIsPicking,
  selectPicks,
} from '../../store/compareSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Footer } from '../Common/Body';
import { Button } from '../Common/Button';
import { LiveRegion } from '../Common/LiveRegion';
import { Text } from '../Common/Text';
import { useStyles } from './style';

const useIsBarShown = () =>
  useAppSelector((state) => selectIsPicking(state) || selectPicks(state).length > 0);

/** The visible way to what a long press does. */
export function StartComparing() {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  if (useIsBarShown()) return null;
  return (
    <Button kind="link" label={t('compare.title')} onPress={() => dispatch(pickingChanged(true))} />
  );
}

export function CompareBar() {
  const { t, language } = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [first, second] = useAppSelector(selectPicks).map((id) =>
    getUniqueName(getRoute(id), language),
  );
  if (!useIsBarShown()) return null;

  function compare() {
    dispatch(pickingChanged(false));
    navigation.navigate('Compare');
  }

  const prompt = first ? t('compare.pickOneMore', { name: first }) : t('compare.pickTwo');
  const status = first && second ? t('compare.pair', { first, second }) : prompt;
  return (
    <Footer>
      <LiveRegion announcement={status} style={styles.barText}>
        <Text variant="small" bold>
          {status}
        </Text>
      </LiveRegion>
      <Button
        grow
        kind="outline"
        label={t('common.cancel')}
        onPress={() => dispatch(picksCleared())}
      />
      <Button
        grow
        testID="compare-open"
        label={t('compare.title')}
        disabled={!second}
        onPress={compare}
      />
    </Footer>
  );
}
