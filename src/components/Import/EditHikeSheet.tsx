import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useWords } from '../../i18n/useWords';
import type { PreviewHike } from '../../services/transfer/preview';
import { Body } from '../Common/Body';
import { Button } from '../Common/Button';
import { Sheet } from '../Common/Overlay/Sheet';
import { DiscardDialog } from '../LogHike/DiscardDialog';
import { HikeFields } from '../LogHike/HikeFields';
import { useHikeFields } from '../LogHike/useHikeFields';

interface Props {
  hike: PreviewHike;
  onChange(hike: PreviewHike): void;
  onClose(): void;
}

export function EditHikeSheet({ hike, onChange, onClose }: Props) {
  const { t } = useWords();
  const { fieldProps, scrollViewRef, validateFields } = useHikeFields(hike.details);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (shallowEqual(fieldProps.details, hike.details)) onClose();
    else setIsConfirmingDiscard(true);
  }

  function applyEdit() {
    const details = validateFields(hike.details.date);
    if (!details) return;
    onChange({ ...hike, details, defaults: {}, ambiguities: [], isSelected: true });
    onClose();
  }

  return (
    <Sheet tall hasFooter title={t('hike.editTitle')} onClose={requestClose}>
      <Body
        ref={scrollViewRef}
        footer={
          <Button grow testID="import-apply" label={t('transfer.apply')} onPress={applyEdit} />
        }
      >
        <HikeFields {...fieldProps} />
      </Body>
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
