import { createMobileServices } from './src/mobileServices';
import { registerApp } from './src/registerApp';

registerApp(createMobileServices());
