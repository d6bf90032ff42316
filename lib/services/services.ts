import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DateTimePicker } from './dateTimePicker';
import type { FileStore } from './fileStore';
import type { FirebaseConnection } from './firebase';
import type { Gallery } from './gallery';
import type { ImageEditor } from './imageEditor';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationProvider } from './location';
import type { MapService } from './map';
import type { MediaStore } from './mediaStore';
import type { ModelRuntime } from './modelRuntime';
import type { Sharing } from './sharing';
import type { SignInProvider } from './signInProvider';

/** Every boundary of the app. An entry point supplies the implementations. */
export interface Services {
  billing: Billing;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  DateTimePicker: DateTimePicker;
  files: FileStore;
  firebase: FirebaseConnection;
  gallery: Gallery;
  /** Resolves to the URI from which `modelRuntime` loads the bundled model. */
  getBundledModelUri(): Promise<string>;
  imageEditor: ImageEditor;
  location: LocationProvider;
  /** Null when the build has no Maps key. */
  map: MapService | null;
  mediaStore: MediaStore;
  modelRuntime: ModelRuntime;
  sharing: Sharing;
  signInProvider: SignInProvider;
  storage: KeyValueStorage;
}
