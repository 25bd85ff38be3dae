import { randomUUID } from 'expo-crypto';

import type { AdministratorLink, Building, DuvriVersion, Job, SupplierLink, User } from '../../src/types/api';

export const CREATED_AT = '2027-01-04T09:00:00Z';

export function buildAdmin(overrides: Partial<User> = {}): User {
  return {
    id: 'admin-1',
    role: 'admin',
    displayName: 'Giulia Bianchi',
    email: 'giulia.bianchi@example.com',
    company: 'Studio Bianchi',
    trade: null,
    phone: null,
    pushToken: null,
    notificationsEnabled: true,
    unavailableUntil: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSupplier(overrides: Partial<User> = {}): User {
  return buildAdmin({
    id: 'supplier-1',
    role: 'supplier',
    displayName: 'Marco Ferri',
    email: 'marco.ferri@example.com',
    company: 'Idraulica Ferri',
    trade: 'Plumbing',
    ...overrides,
  });
}

const BUILDING_ADDRESS = {
  name: 'Condominio Aurora',
  street: 'Via Solferino 18',
  city: 'Milano',
  postcode: '20121',
  province: 'MI',
};

export function buildBuilding(overrides: Partial<Building> = {}): Building {
  return {
    id: randomUUID(),
    ...BUILDING_ADDRESS,
    accessNotes: null,
    qrToken: 'q7Hk2mXw9ZpL4vNc8RtB1s',
    createdAt: CREATED_AT,
    duvri: null,
    openJobCount: 0,
    hasJobs: false,
    year: 2027,
    approvedTotalCents: 0,
    ...overrides,
  };
}

export function buildDuvriVersion(overrides: Partial<DuvriVersion> = {}): DuvriVersion {
  return {
    id: randomUUID(),
    buildingId: randomUUID(),
    fileKey: randomUUID(),
    fileName: 'DUVRI Aurora.pdf',
    sizeBytes: 240_000,
    sha256: 'ab'.repeat(32),
    uploadedAt: CREATED_AT,
    current: true,
    ...overrides,
  };
}

export function buildSupplierLink(overrides: Partial<SupplierLink> = {}): SupplierLink {
  const { id: supplierId, email, displayName, company } = buildSupplier();
  return {
    id: randomUUID(),
    status: 'active',
    supplierId,
    email,
    displayName,
    company,
    trade: 'Plumbing',
    phone: null,
    contactPhone: null,
    unavailableUntil: null,
    activeJobCount: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildInvitedLink(overrides: Partial<SupplierLink> = {}): SupplierLink {
  return buildSupplierLink({ status: 'invited', supplierId: null, displayName: null, company: null, ...overrides });
}

export function buildAdministratorLink(overrides: Partial<AdministratorLink> = {}): AdministratorLink {
  const { displayName, company, email } = buildAdmin();
  return { id: randomUUID(), displayName, company, email, createdAt: CREATED_AT, ...overrides };
}

/** Builds an urgent, offered job. `allowedActions` is empty: a test names the actions that it needs. */
export function buildJob(overrides: Partial<Job> = {}): Job {
  const admin = buildAdmin();
  const supplier = buildSupplier();
  return {
    id: randomUUID(),
    number: 142,
    status: 'offered',
    urgency: 'urgent',
    workType: 'Plumbing',
    damageDescription: 'Burst pipe in the cellar. Water is reaching the lift pit.',
    buildingId: randomUUID(),
    building: BUILDING_ADDRESS,
    adminId: admin.id,
    admin: { displayName: admin.displayName, company: admin.company, phone: null },
    supplierId: supplier.id,
    supplier: { displayName: supplier.displayName, company: supplier.company, phone: null },
    createdAt: CREATED_AT,
    seenAt: null,
    acceptedAt: null,
    closedAt: null,
    unansweredAt: null,
    offerExpiresAt: null,
    arrivalAt: null,
    onSiteSince: null,
    lastEvent: null,
    adminNotes: null,
    accessNotes: null,
    declineReason: null,
    cancelCause: null,
    cancelReason: null,
    returnComment: null,
    allowedActions: [],
    fileKeys: [],
    duvri: null,
    visits: { count: 0, totalSeconds: 0, autoClosedCount: 0, firstCheckInAt: null },
    updates: { count: 0, photoCount: 0, lastStatus: null, lastCreatedAt: null },
    report: { lineCount: 0, labourHours: 0, materialsCents: 0 },
    statement: null,
    previousJobId: null,
    attempts: [],
    fallbackSuppliers: [],
    offerTimeoutMinutes: null,
    ...overrides,
  };
}
