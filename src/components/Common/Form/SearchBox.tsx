import { useTheme } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { useWords } from '../../../i18n/useWords';
import { size } from '../../../theme/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { useStyles } from './style';

interface Props {
  query: string;
  onChange(query: string): void;
  testID: string;
}

export function SearchBox({ query, onChange, testID }: Props) {
  const { t } = useWords();
  const { colors } = useTheme();
  const styles = useStyles();
  const input = useRef<TextInput>(null);

  // The input keeps its own text, for Japanese composition, so emptying it has to be asked for.
  useEffect(() => {
    if (!query) input.current?.clear();
  }, [query]);

  return (
    <Row style={styles.search}>
      <Icon name="search" tone="soft" size={size.smallIcon} />
      <TextInput
        ref={input}
        testID={testID}
        role="searchbox"
        aria-label={t('routes.search')}
        placeholder={t('routes.search')}
        placeholderTextColor={colors.soft}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChange}
        style={[styles.input, styles.searchInput]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          tone="soft"
          label={t('routes.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}
