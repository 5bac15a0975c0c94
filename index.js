import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';
import { handleFetchEvent } from './src/services/native/handleFetchEvent';
import { getRuntime } from './src/tasks/getRuntime';
import { runBackgroundRefresh } from './src/tasks/runBackgroundRefresh';

// This also registers Notifee's background event handler, which must exist in a headless launch.
const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

BackgroundFetch.registerHeadlessTask(event =>
  handleFetchEvent(event, () => runBackgroundRefresh(getRuntime(services))),
);
