import type {AppServices} from '../src/lib/services';
import type {ClockStandIn} from './standIns/clock';
import type {ConnectivityStandIn} from './standIns/connectivity';
import type {FakeBilling} from './standIns/fakeBilling';

/** The services of a dev entry, typed with the controls that the panel operates. */
export interface DevServices extends AppServices {
  clock: ClockStandIn;
  connectivity: ConnectivityStandIn;
  billing: FakeBilling;
}
