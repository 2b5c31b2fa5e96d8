import { registerRootComponent } from 'expo';
import { phoneServices } from './src/phone/services';
import { createApp } from './src/shell/create-app';

registerRootComponent(createApp(phoneServices()));
