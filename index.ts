import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { openStore } from '@/store/openStore';
import { App, loadFonts } from './App';

// The database and the fonts load while React starts.
const opening = openStore();
const fonts = loadFonts();
void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { opening, fonts }));
