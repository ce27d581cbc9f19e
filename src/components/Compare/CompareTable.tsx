import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { AXES } from '../../services/axes';
import { gapsOf } from '../../services/fit';
import { formatPoints } from '../../services/points';
import { needsOf } from '../../services/requirements';
import type { Route } from '../../services/route';
import type { Sort } from '../../services/routeList';
import { useAppSelector } from '../../store/hooks';
import { selectStanding } from '../../store/selectors';
import { Card, Divider, Row } from '../Common/Layout';
import { GapBadge } from '../Common/Route/Badges';
import { SoftText, Text } from '../Common/Text';
import { useStyles } from './style';

interface Line {
  key: string;
  label: ReactNode;
  figureOf(route: Route): string;
  gapOf?(route: Route): number;
}

export function CompareTable({ routes }: { routes: [Route, Route] }) {
  const { t, format } = useWords();
  const styles = useStyles();
  const values = useAppSelector(selectStanding);

  const measure = (key: Sort['key'], show: (amount: number) => string): Line => ({
    key,
    label: t(`terms.measure.${key}`),
    figureOf: (route) => show(route[key]),
  });

  const lines: Line[] = [
    measure('routeLv', format.level),
    ...AXES.map((axis): Line => ({
      key: axis,
      label: (
        <>
          <SoftText bold tone={axis}>
            {t(`terms.axis.${axis}`)}
          </SoftText>
          {` · ${t('compare.you', { value: formatPoints(values[axis]) })}`}
        </>
      ),
      figureOf: (route) => formatPoints(needsOf(route)[axis]),
      gapOf: (route) => gapsOf(values, route)[axis],
    })),
    measure('distanceKm', format.km),
    measure('ascentM', format.metres),
    measure('estTimeMin', format.duration),
  ];

  return (
    <Card style={styles.table}>
      {lines.map(({ key, label, figureOf, gapOf }, index) => (
        <Fragment key={key}>
          {index > 0 && <Divider />}
          <View>
            <SoftText centred>{label}</SoftText>
            <Row>
              {routes.map((route) => (
                <Row key={route.id} wrap style={styles.cell}>
                  <Text variant="figure" centred>
                    {figureOf(route)}
                  </Text>
                  {gapOf && <GapBadge testID={`gap-${key}-${route.id}`} gap={gapOf(route)} />}
                </Row>
              ))}
            </Row>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
