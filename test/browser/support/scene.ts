import type {UserSeed} from '../../../dev/seed/seedUser';
import type {PreviewApp} from './PreviewApp';

/** One state of the app to capture. Each file in gallery/ exports `scenes: Scene[]`. */
export interface Scene {
  /** In kebab case; it names the files. */
  name: string;
  /** The signed-in user. Without it the scene starts signed out. */
  user?: UserSeed;
  /** Fixes the app's date. */
  today?: string;
  /** Runs before sign-in, for example to hold the requests of the first load. */
  beforeSignIn?(app: PreviewApp): Promise<unknown>;
  /** Brings the app into the state, and waits for something that only this state shows. */
  prepare(app: PreviewApp): Promise<unknown>;
  /** Runs after each change of size, for example to scroll an element into view. */
  afterResize?(app: PreviewApp): Promise<unknown>;
}
