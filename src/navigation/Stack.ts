import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootParamList } from './types';

export const Stack = createNativeStackNavigator<RootParamList>();

/** For a route whose screen is a `Sheet`, which animates itself and honours Reduce Motion. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};
