import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** A phone's own stack takes care of covered screens. */
export const screenLayout: ((screen: { children: ReactElement }) => ReactElement) | undefined = undefined;
