import { useCallback } from 'react';
import { i18n } from '../../i18n/i18n';
import { showToast } from '../../providers/toast';
import type { SaveResult } from '../../store/change';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';

/** Runs an action that writes, tells the hiker if it failed, and says whether it was saved. */
export function useSave() {
  const dispatch = useAppDispatch();
  return useCallback(
    async (action: AppThunk<SaveResult>) => {
      const result = await dispatch(action);
      if (result !== 'saved') showToast('error', i18n.t(`common.notSaved.${result}`));
      return result === 'saved';
    },
    [dispatch],
  );
}
