import type { Feature } from '../../shell/feature';
import { PlansScreen } from './PlansScreen';
import { SubscriptionResident } from './SubscriptionResident';
import { SubscriptionScreen } from './SubscriptionScreen';

export { SubscriptionSection } from './SubscriptionSection';

export const subscription: Feature = {
  screens: { Subscription: SubscriptionScreen, Plans: PlansScreen },
  Resident: SubscriptionResident,
};
