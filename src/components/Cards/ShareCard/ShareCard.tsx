import { ThemeProvider } from '@react-navigation/native';
import type { ComponentProps, Ref } from 'react';
import { View } from 'react-native';
import { useWords } from '../../../i18n/useWords';
import type { Achievement } from '../../../services/achievements';
import { AXES } from '../../../services/axes';
import type { Growth } from '../../../services/growth';
import { formatPoints } from '../../../services/points';
import { lightTheme } from '../../../theme/themes';
import { Radar } from '../../Common/Drawing/Radar';
import { Ridge } from '../../Common/Drawing/Ridge';
import { Row, Stack } from '../../Common/Layout';
import { Text } from '../../Common/Text';
import { layout } from '../../Common/style';
import { Medal } from '../Medal';
import { faceOf } from './faceOf';
import { CARD_SIZE, PICTURE_HEIGHT, styles } from './style';

const Print = (props: ComponentProps<typeof Text>) => (
  <Text tone="onDeep" allowFontScaling={false} {...props} />
);

interface Props {
  /** Without one, this is the profile card. */
  card: Achievement | undefined;
  growth: Growth;
  ref: Ref<View>;
}

/** The picture that gets shared. It looks the same in either theme and at any text size. */
export function ShareCard({ card, growth, ref }: Props) {
  const words = useWords();
  const { t } = words;
  const { scene, standing, overline, headline, subline, rank } = faceOf(card, growth, words);

  return (
    <ThemeProvider value={lightTheme}>
      <View ref={ref} testID="share-card" collapsable={false} style={styles.card}>
        <Ridge route={scene} aspect={CARD_SIZE.width / PICTURE_HEIGHT} style={styles.picture} />
        {card && card.kind !== 'firstSummit' && (
          <View style={styles.medal}>
            <Medal isLarge card={card} />
          </View>
        )}
        <View style={styles.words}>
          <View>
            <Print variant="small" bold tone="mint">
              {overline}
            </Print>
            <Print variant={card ? 'title' : 'hero'}>{headline}</Print>
            {subline !== undefined && (
              <Print variant="caption" tone="softOnDeep">
                {subline}
              </Print>
            )}
          </View>
          <Row gap="none">
            <Stack gap="sm" style={layout.fill}>
              <Print variant={card ? 'tag' : 'name'} tone="mint">
                {rank}
              </Print>
              <Row gap="lg">
                {AXES.map((axis) => (
                  <View key={axis}>
                    <Print variant="heading">{formatPoints(standing[axis])}</Print>
                    <Print variant="caption" tone="softOnDeep">
                      {t(`terms.axis.${axis}`)}
                    </Print>
                  </View>
                ))}
              </Row>
            </Stack>
            <Radar onDeep values={standing} style={styles.radar} />
          </Row>
          <Row spread style={styles.signature}>
            <Print variant="tag">{t('terms.appName')}</Print>
            <Print variant="caption" tone="softOnDeep">
              {t('cards.pointer')}
            </Print>
          </Row>
        </View>
      </View>
    </ThemeProvider>
  );
}
