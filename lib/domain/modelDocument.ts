/** The Firestore document that holds the manifest of the published model. */
export const MODEL_MANIFEST_PATH = 'catalog/model';
