import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { today, type IsoDate } from '../../services/dates';
import type { HikeDetails } from '../../services/hike';
import { checkHike, type HikeFaults } from '../../services/hikeCheck';

/** Holds the values and validation errors of `HikeFields`. */
export function useHikeFields(initialDetails: HikeDetails) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [details, setDetails] = useState(initialDetails);
  const [errors, setErrors] = useState<HikeFaults>({});

  function updateFields(update: Partial<HikeDetails>) {
    const clearedErrors = Object.fromEntries(
      Object.keys(update).map((field) => [field, undefined]),
    );
    setDetails((current) => ({ ...current, ...update }));
    setErrors((current) => ({ ...current, ...clearedErrors }));
  }

  /**
   * Returns the normalised details, or shows the errors and returns undefined.
   * `storedDate` is accepted even if it is in the future.
   */
  function validateFields(storedDate?: IsoDate): HikeDetails | undefined {
    const result = checkHike(details, today(), storedDate);
    if (result.details) return result.details;

    setErrors(result.faults);
    if (result.faults.routeId || result.faults.date) scrollViewRef.current?.scrollTo({ y: 0 });
    else scrollViewRef.current?.scrollToEnd();
    return undefined;
  }

  function resetFields(newDetails: HikeDetails) {
    setDetails(newDetails);
    setErrors({});
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return {
    fieldProps: { details, faults: errors, onChange: updateFields },
    scrollViewRef,
    validateFields,
    resetFields,
  };
}
