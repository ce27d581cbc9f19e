import { StackActions } from '@react-navigation/native';
import type { TabName } from './params';

/** Closes every screen above the tabs, and shows this one. */
export const backToTab = (screen: TabName) => StackActions.popTo('Tabs', { screen });
