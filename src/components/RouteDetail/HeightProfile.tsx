import { useTheme } from '@react-navigation/native';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { dotted } from '../../i18n/formats';
import { useWords } from '../../i18n/useWords';
import { heightProfileOf } from '../../services/heightProfile';
import type { Route } from '../../services/route';
import { space } from '../../theme/tokens';
import { PointLabels } from '../Common/Drawing/PointLabels';
import { areaPath, dotPath, linePath, scaleOf } from '../Common/Drawing/geometry';
import { useSize } from '../Common/Drawing/useSize';
import { Card, Row, Stack } from '../Common/Layout';
import { CardTitle, SoftText, Text } from '../Common/Text';
import { PROFILE_HEIGHT, useStyles } from './style';

export function HeightProfile({ route }: { route: Route }) {
  const { t, format, language } = useWords();
  const { colors } = useTheme();
  const styles = useStyles();
  const [frame, onLayout] = useSize();
  const { points, keyPoints, lowestM, highestM } = heightProfileOf(route);

  const x = scaleOf([0, route.distanceKm], [space.sm, (frame?.width ?? 0) - space.sm]);
  const y = scaleOf([lowestM, highestM], [PROFILE_HEIGHT - space.md, space.xxl]);
  const place = ({ km, heightM }: (typeof points)[number]) => ({ x: x(km), y: y(heightM) });
  const line = points.map(place);
  const marks = keyPoints.map((point, index) => ({ ...place(point), text: `${index + 1}` }));

  return (
    <Card>
      <CardTitle>{t('detail.profile')}</CardTitle>
      <View
        accessible
        role="img"
        aria-label={t('detail.profileSummary', {
          lowest: format.metres(lowestM),
          highest: format.metres(highestM),
          distance: format.km(route.distanceKm),
        })}
        onLayout={onLayout}
        style={styles.profile}
      >
        {frame && (
          <>
            <Svg {...frame}>
              <Path d={areaPath(line, PROFILE_HEIGHT)} fill={colors.accent} fillOpacity={0.16} />
              <Path
                d={linePath(line)}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              <Path
                d={marks.map((mark) => dotPath(mark, 4)).join('')}
                fill={colors.card}
                stroke={colors.text}
                strokeWidth={2}
              />
            </Svg>
            <PointLabels labels={marks} frame={frame} line={line} />
          </>
        )}
      </View>
      <Stack gap="xs">
        {keyPoints.map((point, index) => (
          <Row key={point.index} wrap spread>
            <Text variant="small">{`${index + 1}. ${point[language]}`}</Text>
            <SoftText>{dotted(format.km(point.km), format.metres(point.heightM))}</SoftText>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}
