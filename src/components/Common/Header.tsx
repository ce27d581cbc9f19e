import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { LIMITED_TEXT_SCALE } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { layout, useStyles } from './style';

export function BackTile() {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <IconButton
      tile
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

interface Props {
  title: string;
  back?: boolean;
  children?: ReactNode;
}

export function Header({ title, back, children }: Props) {
  return (
    <View style={useStyles().header}>
      {back && <BackTile />}
      <Text
        role="heading"
        variant={back ? 'number' : 'title'}
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        style={layout.fill}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
