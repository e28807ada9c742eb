import { realServices } from './src/real-services';
import { startApp } from './src/start-app';

startApp(realServices);
