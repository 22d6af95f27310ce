// Production entry: passes the native adapters to App and registers the background tasks.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createNativeAdapters } from './src/adapters';
import { registerBackgroundRefresh } from './src/adapters/backgroundRefresh';
import { registerLocationTask } from './src/adapters/locationTask';
import { registerWidgetTask } from './src/adapters/widgetTask';
import { loadServices } from './src/services';

const adapters = createNativeAdapters();
const loadAppServices = () => loadServices(adapters);

// The system can start the process for a task without mounting App, so tasks register here.
registerLocationTask(loadAppServices);
registerBackgroundRefresh(loadAppServices);
registerWidgetTask(loadAppServices);

// A default import is evaluated at once, which would load the user interface for every such task.
function Root() {
  const App = require('./App').default;
  return <App adapters={adapters} />;
}

preventAutoHideAsync();
registerRootComponent(Root);
