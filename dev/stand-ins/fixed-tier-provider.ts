import type { CreateTierProvider, Tier } from "../../src/core/services/tier-provider";

/** Reports `tier` whatever the clinic record says. The server still enforces the clinic's tier. */
export function createFixedTierProvider(tier: Tier): CreateTierProvider {
  return () => ({ getTier: () => tier });
}
