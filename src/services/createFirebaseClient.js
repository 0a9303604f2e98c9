import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { initializeFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

export function createFirebaseClient({ options, appName, persistence, firestoreSettings = {} }) {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app),
  };
}
