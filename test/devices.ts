import { openAccount, type Account } from "../src/account/account";
import type { Profile } from "../src/core/api/types";
import { getImageFileName, IMAGE_VARIANTS } from "../src/core/database/image-files";
import { createSessionStore } from "../src/features/auth/store/session-store";
import type { NewMeasurement } from "../src/features/measurements/data/measurement-repository";
import { buildProfile } from "./builders";
import { createFakeServices, type FakeServices } from "./fakes/services";

export const TEST_TOKEN = "test-token";

export interface SignedInDevice {
  services: FakeServices;
  /** For arranging records before `renderApp` and reading them after. */
  account: Account;
  profile: Profile;
}

export async function createSignedInDevice(profile = buildProfile()): Promise<SignedInDevice> {
  const services = createFakeServices();
  services.http.setRoute("GET /me", () => ({ body: profile }));
  await createSessionStore(services).getState().startSession(TEST_TOKEN, profile);
  return { services, profile, account: await openAccount(services, profile) };
}

/** Saves `measurement` together with the files of its image. */
export function saveStudy({ services, account }: SignedInDevice, measurement: NewMeasurement) {
  const { image } = measurement;
  if (image !== null) {
    for (const variant of IMAGE_VARIANTS) {
      services.files.contents.set(getImageFileName(account.accountKey, image.id, variant), variant);
    }
  }
  return account.measurements.createMeasurement(measurement);
}
