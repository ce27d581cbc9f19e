import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { shallowEqual } from 'react-redux';
import { today } from '../../services/dates';
import { detailsOf, USUAL_HIKE, type Hike, type HikeDetails } from '../../services/hike';
import { checkHike, type HikeFaults } from '../../services/hikeCheck';
import { saveHike } from '../../store/edits';
import { useOneAtATime } from '../Common/useOneAtATime';
import { useSave } from '../Common/useSave';

const opened = (details: HikeDetails, id = randomUUID()) => ({
  id,
  untouched: details,
  details,
  faults: {} as HikeFaults,
});

/** The form for a stored hike, or else for a new one. */
export function useHikeForm({ stored, routeId = '' }: { stored?: Hike; routeId?: string }) {
  const save = useSave();
  const [run] = useOneAtATime();
  const scroller = useRef<ScrollView>(null);
  const [{ id, untouched, details, faults }, setForm] = useState(() =>
    stored
      ? opened(detailsOf(stored), stored.id)
      : opened({ routeId, date: today(), ...USUAL_HIKE }),
  );

  function change(edit: Partial<HikeDetails>) {
    const cleared = Object.fromEntries(Object.keys(edit).map((field) => [field, undefined]));
    setForm((form) => ({
      ...form,
      details: { ...form.details, ...edit },
      faults: { ...form.faults, ...cleared },
    }));
  }

  function showFaults(found: HikeFaults) {
    setForm((form) => ({ ...form, faults: found }));
    if (found.routeId || found.date) scroller.current?.scrollTo({ y: 0 });
    else scroller.current?.scrollToEnd();
  }

  const submit = (onSaved: () => unknown) =>
    run(async () => {
      const checked = checkHike(details, today(), stored?.date);
      if (!checked.details) showFaults(checked.faults);
      else if (await save(saveHike(id, checked.details))) await onSaved();
    });

  /** Keeps the date, as the next hike of an old log is usually near it. */
  function startAnother() {
    setForm(opened({ routeId: '', date: details.date, ...USUAL_HIKE }));
    scroller.current?.scrollTo({ y: 0 });
  }

  return {
    id,
    fields: { details, faults, onChange: change },
    isDirty: !shallowEqual(details, untouched),
    scroller,
    submit,
    startAnother,
  };
}
