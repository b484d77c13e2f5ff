import {createNavigationContainerRef} from '@react-navigation/native';
import {registerRootComponent} from 'expo';
import {signInWithEmailAndPassword} from 'firebase/auth';
import '../global.css';
import {App} from '../src/App';
import type {RootStackParamList} from '../src/navigation/types';
import {getServicePorts, listEmulatorOrigins, METRO_PORT} from './emulators';
import {DevPanel} from './panel/DevPanel';
import {PreviewPermissions} from './panel/PreviewPermissions';
import {createPreviewServices} from './previewServices';
import {isFirstDownloadDone} from './seed/firstDownload';
import {blockRequestsWhileOffline} from './standIns/connectivity';
import {blockClicksAfterDrag} from './standIns/dragClicks';
import {createFontScaleStandIn} from './standIns/fontScale';
import {enableMultilineInputGrowth} from './standIns/multilineInputs';

// `?panel=hidden` hides the panel, and `?today=2027-01-11` fixes the date.
const query = new URLSearchParams(window.location.search);
// The preview and its emulators share one port offset.
const ports = getServicePorts(Number(window.location.port) - METRO_PORT);
const services = createPreviewServices(ports, query.get('today') ?? undefined);
const navigationRef = createNavigationContainerRef<RootStackParamList>();
blockRequestsWhileOffline(services.connectivity, listEmulatorOrigins(ports));
blockClicksAfterDrag();
enableMultilineInputGrowth();

window.tickset = {
  services,
  navigationRef,
  enlargeText: createFontScaleStandIn(),
  isFirstDownloadDone: uid => isFirstDownloadDone(services.storage, uid),
  async signIn(email, password) {
    await signInWithEmailAndPassword(services.firebase.auth, email, password);
  },
};

registerRootComponent(() => (
  <>
    <App services={services} navigationRef={navigationRef} />
    {query.get('panel') !== 'hidden' && (
      <DevPanel services={services}>
        <PreviewPermissions services={services} />
      </DevPanel>
    )}
  </>
));
