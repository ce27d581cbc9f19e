import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useWords } from '../../../i18n/useWords';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { useStyles } from './style';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  canConfirm?: boolean;
  onConfirm(): void;
  /** Called however the dialog ends, before `onConfirm`. */
  onClose(): void;
  children?: ReactNode;
}

/** Asks before something is lost. */
export function Dialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  canConfirm = true,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useWords();
  const styles = useStyles();

  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <Overlay label={title} place="atCentre" onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.dialogContent}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text tone="soft">{body}</Text>
        {children}
        <Row wrap style={styles.actions}>
          <Button grow kind="outline" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
          <Button
            grow
            kind="danger"
            testID="dialog-confirm"
            label={confirmLabel}
            disabled={!canConfirm}
            onPress={confirm}
          />
        </Row>
      </ScrollView>
    </Overlay>
  );
}
