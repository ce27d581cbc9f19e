import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Animated } from 'react-native';
import { useWords } from '../../i18n/useWords';
import type { ScreenProps } from '../../navigation/params';
import { getRoute } from '../../services/catalogue';
import { Body } from '../Common/Body';
import { Button } from '../Common/Button';
import { Deferred } from '../Common/Deferred';
import { Page } from '../Common/Page';
import { SafetyNotice } from '../Common/SafetyNotice';
import { AddToCompare } from '../Compare/AddToCompare';
import { RouteMap } from '../Map/RouteMap';
import { Backdrop } from './Backdrop';
import { GradeAndSources } from './GradeAndSources';
import { HeightProfile } from './HeightProfile';
import { PastHikesCard } from './PastHikesCard';
import { RequirementBars } from './RequirementBars';
import { Summary } from './Summary';
import { WhatIfCard } from './WhatIfCard';

export function RouteDetailScreen({ route: { params } }: ScreenProps<'RouteDetail'>) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [scrolled] = useState(() => new Animated.Value(0));
  const route = getRoute(params.routeId);

  return (
    <Page>
      <Backdrop route={route} scrolled={scrolled} />
      <Body
        onScroll={({ nativeEvent }) => scrolled.setValue(nativeEvent.contentOffset.y)}
        footer={
          <>
            <AddToCompare route={route} />
            <Button
              grow
              testID="log-this-route"
              label={t('detail.logThisRoute')}
              onPress={() => navigation.navigate('LogHike', { routeId: route.id })}
            />
          </>
        }
      >
        <Summary route={route} />
        <RequirementBars route={route} />

        <Deferred>
          <RouteMap route={route} />
          <SafetyNotice />
          <WhatIfCard route={route} />
          <PastHikesCard route={route} />
          <HeightProfile route={route} />
          <GradeAndSources route={route} />
        </Deferred>
      </Body>
    </Page>
  );
}
