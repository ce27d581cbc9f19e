import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { today, type IsoDate } from '../../services/dates';
import { detailsOf, USUAL_HIKE, type Hike } from '../../services/hike';
import { saveHike } from '../../store/edits';
import { useOneAtATime } from '../Common/useOneAtATime';
import { useSave } from '../Common/useSave';
import { useHikeFields } from './useHikeFields';

const createDraft = (routeId: string, date: IsoDate) => ({
  id: randomUUID(),
  initialDetails: { routeId, date, ...USUAL_HIKE },
});

/** Edits `stored`, or creates a new hike on `routeId`. */
export function useHikeForm({ stored, routeId = '' }: { stored?: Hike; routeId?: string }) {
  const save = useSave();
  const [runExclusive, isSubmitting] = useOneAtATime();
  const [{ id, initialDetails }, setDraft] = useState(() =>
    stored ? { id: stored.id, initialDetails: detailsOf(stored) } : createDraft(routeId, today()),
  );
  const { fieldProps, scrollViewRef, validateFields, resetFields } = useHikeFields(initialDetails);

  const submitForm = (onSaved: () => unknown) =>
    runExclusive(async () => {
      const details = validateFields(stored?.date);
      if (details && (await save(saveHike(id, details)))) await onSaved();
    });

  /** Keeps the date, because consecutive entries of an old log are usually close in time. */
  function startNextHike() {
    const draft = createDraft('', fieldProps.details.date);
    setDraft(draft);
    resetFields(draft.initialDetails);
  }

  return {
    id,
    fieldProps,
    isDirty: !shallowEqual(fieldProps.details, initialDetails),
    isSubmitting,
    scrollViewRef,
    submitForm,
    startNextHike,
  };
}
