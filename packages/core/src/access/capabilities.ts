import {
  getEntitlementStatus,
  type Entitlement,
  type EntitlementStatus,
} from '../model/entitlement';

/** What a subscription unlocks. Anything not listed is free, including all safety functions. */
export interface Capabilities {
  maxIncidentCount: number;
  canUsePremiumBaseMaps: boolean;
  canUseOverlays: boolean;
  canImportPdf: boolean;
  canPrint: boolean;
  /** Joining incidents and sharing one's location. */
  canShare: boolean;
  canSync: boolean;
}

const FREE_CAPABILITIES: Capabilities = {
  maxIncidentCount: 1,
  canUsePremiumBaseMaps: false,
  canUseOverlays: false,
  canImportPdf: false,
  canPrint: false,
  canShare: false,
  canSync: false,
};

const SUBSCRIBER_CAPABILITIES: Capabilities = {
  maxIncidentCount: Infinity,
  canUsePremiumBaseMaps: true,
  canUseOverlays: true,
  canImportPdf: true,
  canPrint: true,
  canShare: true,
  canSync: true,
};

const CAPABILITIES_BY_STATUS: Record<EntitlementStatus, Capabilities> = {
  none: FREE_CAPABILITIES,
  expired: FREE_CAPABILITIES,
  trial: SUBSCRIBER_CAPABILITIES,
  active: SUBSCRIBER_CAPABILITIES,
};

export function getCapabilities(entitlement: Entitlement, nowMs: number): Capabilities {
  return CAPABILITIES_BY_STATUS[getEntitlementStatus(entitlement, nowMs)];
}
