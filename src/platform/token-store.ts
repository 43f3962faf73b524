import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";
import type { KeyValueStore, SecureTokenStore } from "../core/services/storage";

const SERVICE = "com.vertecor.app.session";
const MARKER_KEY = "hasToken";

/**
 * iOS keeps keychain items after an uninstall, but not `markerStore`. A token without its marker
 * belongs to an earlier installation and is deleted.
 */
export function createTokenStore(markerStore: KeyValueStore): SecureTokenStore {
  return {
    async getToken() {
      if ((await markerStore.getItem(MARKER_KEY)) === null) {
        await resetGenericPassword({ service: SERVICE });
        return null;
      }
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      const result = await setGenericPassword("session", token, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword stored no token for service ${SERVICE}`);
      }
      await markerStore.setItem(MARKER_KEY, "true");
    },
    async deleteToken() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
