import { App } from '@mapire/mobile/App';
import { registerRootComponent } from 'expo';
import { use } from 'react';
import { Platform } from 'react-native';
import { createBrowserDependencies } from './browser/dependencies';
import { emulateFontScale } from './browser/fontScale';
import { emulateGrowingInputs } from './browser/textInputs';
import { createPhoneDependencies } from './phone/dependencies';

if (Platform.OS === 'web') {
  emulateFontScale();
  emulateGrowingInputs();
}

const dependencies =
  Platform.OS === 'web' ? createBrowserDependencies() : createPhoneDependencies();

function DevApp() {
  return <App dependencies={use(dependencies)} />;
}

registerRootComponent(DevApp);
