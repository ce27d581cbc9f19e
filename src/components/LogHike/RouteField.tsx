import { useState } from 'react';
import { useWords } from '../../i18n/useWords';
import { ROUTES_BY_ID } from '../../services/catalogue';
import { Field } from '../Common/Form/Field';
import { SelectBox } from '../Common/Form/SelectBox';
import { RouteName } from '../Common/Route/RouteName';
import { RoutePicker } from '../Common/Route/RoutePicker';
import { Text } from '../Common/Text';

interface Props {
  routeId: string;
  isMissing: boolean;
  onChange(routeId: string): void;
}

export function RouteField({ routeId, isMissing, onChange }: Props) {
  const { t } = useWords();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Field label={t('hike.route')} fault={isMissing ? t('hike.fault.routeMissing') : undefined}>
      <SelectBox testID="hike-route" isFaulty={isMissing} onPress={() => setIsPicking(true)}>
        {routeId ? (
          <RouteName route={ROUTES_BY_ID.get(routeId)} />
        ) : (
          <Text tone="soft">{t('routes.choose')}</Text>
        )}
      </SelectBox>
      {isPicking && (
        <RoutePicker onPick={({ id }) => onChange(id)} onClose={() => setIsPicking(false)} />
      )}
    </Field>
  );
}
