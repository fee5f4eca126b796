import './global.css';
import './environment/zod';
// The system may start the app for this task alone, and a module that is not named here runs only when first used.
import './component/driver/background';
import { registerRootComponent } from 'expo';
import { App } from './app/App';

registerRootComponent(App);
