/** Where every function runs and the app calls it. Choose the region of the Firestore database. */
export const FUNCTIONS_REGION = "us-central1";
