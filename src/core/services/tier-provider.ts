export type Tier = "free" | "pro";

export interface TierProvider {
  getTier(): Tier;
}

/** `getClinic` returns the clinic record that the server last sent. */
export type CreateTierProvider = (getClinic: () => { tier: Tier }) => TierProvider;

export const createClinicTierProvider: CreateTierProvider = (getClinic) => ({
  getTier: () => getClinic().tier,
});
