export { SubscriptionScreen as default } from '../src/features/subscription/SubscriptionScreen';
