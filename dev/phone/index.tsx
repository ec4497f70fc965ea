import { createMobileServices } from '@wildland/mobile/src/mobileServices';
import { registerApp } from '@wildland/mobile/src/registerApp';
import { DEMO_USERS } from '../demoIncident';
import { signInDemoUser } from '../signInDemoUser';

const services = createMobileServices();

registerApp(services);
void signInDemoUser(services, DEMO_USERS.crew);
