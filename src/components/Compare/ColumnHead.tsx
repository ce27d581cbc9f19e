import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import type { Route } from '../../services/route';
import { columnSwapped } from '../../store/compareSlice';
import { useAppDispatch } from '../../store/hooks';
import { Icon } from '../Common/Icon';
import { FitCaveat } from '../Common/Route/FitCaveat';
import { RoutePicker } from '../Common/Route/RoutePicker';
import { RouteTile } from '../Common/Route/RouteTile';
import { Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';

interface Props {
  column: number;
  route: Route | undefined;
  other: Route | undefined;
}

export function ColumnHead({ column, route, other }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [isPicking, setIsPicking] = useState(false);
  const target = { testID: `compare-column-${column}`, onPress: () => setIsPicking(true) };

  return (
    <>
      {route ? (
        <RouteTile {...target} route={route} style={styles.column}>
          <View accessible role="img" aria-label={t('compare.swap')} style={styles.swap}>
            <Icon name="swap-horizontal" tone="primary" />
          </View>
          <FitCaveat route={route} />
        </RouteTile>
      ) : (
        <Touchable {...target} style={[styles.column, styles.emptyColumn]}>
          <Icon name="add" tone="primary" />
          <Text bold centred tone="primary">
            {t('routes.choose')}
          </Text>
        </Touchable>
      )}
      {isPicking && (
        <RoutePicker
          exceptId={other?.id}
          onPick={({ id }) => dispatch(columnSwapped({ routeId: id, column }))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
