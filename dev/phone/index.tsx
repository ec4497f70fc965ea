import { createMobileServices } from '@wildland/mobile/src/mobileServices';
import { registerApp } from '@wildland/mobile/src/registerApp';
import { DEMO_USERS } from '../demoIncident';
import { createFakePurchases } from '../fakePurchases';
import { signInDemoUser } from '../signInDemoUser';

const services = { ...createMobileServices(), createPurchases: createFakePurchases };

registerApp(services);
void signInDemoUser(services, DEMO_USERS.crew);
