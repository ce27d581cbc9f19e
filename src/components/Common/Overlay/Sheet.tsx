import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../../i18n/useWords';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';
import { layout } from '../style';
import { Overlay } from './Overlay';
import { useStyles } from './style';

interface Props {
  title: string;
  /** Fills the screen, for a list that scrolls by itself and closes the sheet with a choice. */
  tall?: boolean;
  /** Omits the bottom safe-area padding, which a `Footer` in `children` provides. */
  hasFooter?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, tall, hasFooter, onClose, children }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} place="atBottom" onClose={onClose}>
      <View
        style={[styles.sheet, tall && styles.tallSheet, { paddingBottom: hasFooter ? 0 : bottom }]}
      >
        <Row spread wrap style={styles.sheetHeader}>
          <Text role="heading" variant="heading" style={layout.shrink}>
            {title}
          </Text>
          <Button kind="link" label={t(tall ? 'common.cancel' : 'common.done')} onPress={onClose} />
        </Row>
        {tall ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.sheetContent}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </Overlay>
  );
}
