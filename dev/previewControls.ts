import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';
import type {RootStackParamList} from '../src/navigation/types';
import type {PreviewServices} from './previewServices';

/** What the browser tests operate through `page.evaluate`. */
export interface PreviewControls {
  services: PreviewServices;
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>;
  enlargeText(fontScale: number): void;
  signIn(email: string, password: string): Promise<void>;
  isFirstDownloadDone(uid: string): Promise<boolean>;
}

declare global {
  interface Window {
    tickset: PreviewControls;
  }
}
