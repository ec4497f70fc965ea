import type { Services } from '@wildland/app/src/services/Services';
import { createMobileServices } from '@wildland/mobile/src/mobileServices';
import { registerApp } from '@wildland/mobile/src/registerApp';
import { DEMO_USERS } from '../demoIncident';
import { signInDemoUser } from '../signInDemoUser';

const services: Services = createMobileServices();

registerApp(services);
void signInDemoUser(services, DEMO_USERS.crew);
