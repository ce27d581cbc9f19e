import { useEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import { announceOnIos } from '../../providers/toast';

interface Props extends ViewProps {
  /** Spoken on iOS, which has no live regions, on mount and whenever it changes. */
  announcement?: string;
}

export function LiveRegion({ announcement, ...viewProps }: Props) {
  useEffect(() => {
    if (announcement) announceOnIos(announcement);
  }, [announcement]);

  // Without `collapsable={false}`, view flattening removes the region from the native tree.
  return <View aria-live="polite" collapsable={false} {...viewProps} />;
}
