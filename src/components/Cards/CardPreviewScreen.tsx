import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import type { ScreenProps } from '../../navigation/params';
import { useAppSelector } from '../../store/hooks';
import { selectAchievements, selectGrowth } from '../../store/selectors';
import { space } from '../../theme/tokens';
import { Body } from '../Common/Body';
import { Button } from '../Common/Button';
import { Header } from '../Common/Header';
import { Page } from '../Common/Page';
import { useShare } from '../Common/useShare';
import { LockedCard } from './LockedCard';
import { ShareCard } from './ShareCard/ShareCard';
import { CARD_SIZE } from './ShareCard/style';
import { useStyles } from './style';

const IMAGE_WIDTH_PX = 1080;
const LARGEST_PREVIEW = 1.25;

export function CardPreviewScreen({ route: { params } }: ScreenProps<'CardPreview'>) {
  const { t } = useWords();
  const styles = useStyles();
  const [share, isSharing] = useShare();
  const picture = useRef<View>(null);
  const growth = useAppSelector(selectGrowth);
  const card = useAppSelector(selectAchievements).find(({ id }) => id === params.cardId);
  const scale = Math.min(
    (useWindowDimensions().width - 2 * space.lg) / CARD_SIZE.width,
    LARGEST_PREVIEW,
  );

  const sharePicture = () =>
    share(async (sharing) => {
      if (!picture.current) return;
      await sharing.shareImage(picture.current, {
        name: `mitsumine-${card?.id ?? 'profile'}`,
        widthPx: IMAGE_WIDTH_PX,
        heightPx: (IMAGE_WIDTH_PX * CARD_SIZE.height) / CARD_SIZE.width,
      });
    });

  return (
    <Page>
      <Header back title={t(card ? 'cards.card' : 'cards.profile')} />
      {card && !card.achievedOn ? (
        <LockedCard card={card} summited={growth.firstSummits.size} />
      ) : (
        <Body
          footer={
            <Button
              grow
              testID="share-confirm"
              icon="share-social"
              label={t('cards.share')}
              disabled={isSharing}
              onPress={sharePicture}
            />
          }
        >
          {/* The card is laid out at one size, so that it is the same picture on every phone. */}
          <View
            style={[
              styles.stage,
              { width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale },
            ]}
          >
            <View style={{ transform: [{ scale }] }}>
              <ShareCard ref={picture} card={card} growth={growth} />
            </View>
          </View>
        </Body>
      )}
    </Page>
  );
}
