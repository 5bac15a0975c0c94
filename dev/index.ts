import { AppRegistry } from 'react-native';
import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices(new URLSearchParams(window.location.search));

AppRegistry.registerComponent('Aseel', () => App);
AppRegistry.runApplication('Aseel', {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
