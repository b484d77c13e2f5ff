import type {StackRoute} from '../../navigation/types';

export const paywallRoutes: StackRoute[] = [
  {
    name: 'Paywall',
    getComponent: () => require('./PaywallScreen').PaywallScreen,
    options: {animation: 'slide_from_bottom'},
  },
  {name: 'Subscription', getComponent: () => require('./SubscriptionScreen').SubscriptionScreen},
];
