import { signInWithCustomToken } from "firebase/auth";

import { selectAccount } from "../../src/store/sessionSlice";

/** Lets the screenshot runner drive the preview without going through the sign-in screens. */
export function createPreviewControls({ services, store, navigationRef }) {
  return {
    async signIn(token) {
      await signInWithCustomToken(services.firebase.auth, token);
    },
  };
}
