import './emulatorEnvironment';

export {
  auth as adminAuth,
  firestore as adminFirestore,
} from '@/functions/src/shared/firebase';
