// Production entry: passes the native adapters to App.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { createNativeAdapters } from './src/adapters';

const adapters = createNativeAdapters();

preventAutoHideAsync();
registerRootComponent(() => <App adapters={adapters} />);
