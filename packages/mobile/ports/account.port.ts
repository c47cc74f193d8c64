import type { IdentityProof, ProviderClient, User } from '@tidebell/shared';

export type PlanStatus = Pick<User, 'plan' | 'premiumUntil'>;

interface Offer {
  /** As the store writes it, with its currency. */
  price: string;
  days: number;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'refused';

/** Every plan that comes out of here is the server's answer, which a store can only ask it to change. */
export interface BillingPort {
  /** Null where nothing can be bought. */
  offer: Offer | null;
  getPlan(): Promise<PlanStatus>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<PlanStatus>;
  /** Returns the function that stops listening. */
  onChange(listener: (status: PlanStatus) => void): () => void;
}

export interface IdentityPort {
  /** Shows the provider's page. Null if the user backs out. */
  prove(client: ProviderClient): Promise<IdentityProof | null>;
}

interface ReportDetails {
  level?: 'error' | 'warning';
  tags?: Record<string, string>;
  /** Reports with the same fingerprint are one problem. */
  fingerprint?: string[];
  extra?: Record<string, unknown>;
}

/** An adapter catches unhandled errors by itself. */
export interface CrashReportsPort {
  identify(userId: string | null): void;
  report(error: unknown, details?: ReportDetails): void;
}

export interface AccountPorts {
  billing: BillingPort;
  identity: IdentityPort;
  crashReports: CrashReportsPort;
}
