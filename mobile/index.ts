import './global.css';
import './environment/zod';
import { registerRootComponent } from 'expo';
import { App } from './app/App';

registerRootComponent(App);
