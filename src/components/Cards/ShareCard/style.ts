import { StyleSheet } from 'react-native';
import { brand } from '../../../theme/palettes';
import { space } from '../../../theme/tokens';

export const CARD_SIZE = { width: 360, height: 450 };
export const PICTURE_HEIGHT = 190;

export const styles = StyleSheet.create({
  card: { ...CARD_SIZE, backgroundColor: brand.deep },
  picture: { height: PICTURE_HEIGHT },
  medal: { position: 'absolute', top: space.xxl, left: space.xl },
  // It overlaps the picture a little, so that no seam shows at any scale.
  words: {
    flex: 1,
    justifyContent: 'space-between',
    marginTop: -space.xs,
    paddingHorizontal: space.xl + space.xs,
    paddingBottom: space.lg,
    backgroundColor: brand.deep,
  },
  radar: { width: 100 },
  signature: { paddingTop: space.md, borderTopWidth: 1, borderColor: brand.lineOnDeep },
});
