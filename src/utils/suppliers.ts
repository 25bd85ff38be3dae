import type { SupplierLink } from '../types/api';

/** Returns the company or, for a supplier who has not joined yet, the invited address. */
export function getSupplierLinkName({ company, displayName, email }: SupplierLink): string {
  return company ?? displayName ?? email;
}
