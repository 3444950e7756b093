import { registerRootComponent } from 'expo';
import App from './App';
import { createPhoneDevices } from './src/devices/phoneDevices';
import { createServices } from './src/services/createServices';

// Made outside React: the system also runs this file, with no screen, just to deliver fixes.
const services = createServices(createPhoneDevices());

registerRootComponent(() => <App services={services} />);
