import { randomUUID } from 'node:crypto';

import type {
  Building,
  BuildingInput,
  DuvriVersion,
  FileKind,
  Job,
  JobInput,
  ProfileInput,
  ScanResult,
  SignInResult,
} from '../../src/types/api';
import { createApiClient, type ApiClient } from './api';
import type { SampleFile } from './sampleFiles';

export const DAMAGE = 'Burst pipe in the cellar. Water is reaching the lift shaft.';

/** Profile fields for an account whose notification banner would cover the header. */
export const WITHOUT_NOTIFICATIONS = { notificationsEnabled: false };

export interface Account {
  id: string;
  email: string;
  /** Sends requests as this user. */
  api: ApiClient;
}

export interface JobScene {
  admin: Account;
  supplier: Account;
  building: Building;
  job: Job;
}

export type JobSceneOverrides = Partial<Omit<JobScene, 'job'>> & { job?: Partial<JobInput> };

/** Creates data through the API. Every account has a unique address, so tests can share a server. */
export class Arranger {
  constructor(private readonly serverUrl: string) {}

  createEmail(localPart = 'user'): string {
    return `${localPart}.${randomUUID().slice(0, 6)}@example.com`;
  }

  async signIn(email: string): Promise<Account> {
    const { token, user } = await createApiClient(this.serverUrl).post<SignInResult>('/auth/google', {
      idToken: email,
    });
    return { id: user.id, email, api: createApiClient(this.serverUrl, token) };
  }

  async createAdmin(profile: Partial<ProfileInput> = {}): Promise<Account> {
    const admin = await this.signIn(this.createEmail('giulia'));
    await admin.api.put('/me', {
      role: 'admin',
      displayName: 'Giulia Bianchi',
      company: 'Studio Bianchi',
      phone: '+39 051 555 0100',
      ...profile,
    });
    return admin;
  }

  /** Creates a supplier, and links it to `admin` unless that is null. */
  async createSupplier(admin: Account | null, profile: Partial<ProfileInput> = {}): Promise<Account> {
    const supplier = await this.signIn(this.createEmail('marco'));
    const { trade = 'Plumbing' } = profile;
    await supplier.api.put('/me', {
      role: 'supplier',
      displayName: 'Marco Ferri',
      company: 'Idraulica Ferri',
      trade,
      phone: '+39 333 555 0101',
      ...profile,
    });
    if (admin !== null) {
      await admin.api.post('/suppliers', { email: supplier.email, trade });
    }
    return supplier;
  }

  createBuilding(admin: Account, fields: Partial<BuildingInput> = {}): Promise<Building> {
    return admin.api.post('/buildings', {
      name: 'Condominio Aurora',
      street: 'Via Saragozza 42',
      city: 'Bologna',
      postcode: '40123',
      province: 'BO',
      accessNotes: 'Keys with the caretaker. The main valve is in the cellar, second door on the left.',
      ...fields,
    });
  }

  /** Offers an urgent job, creating the administrator, supplier and building that `overrides` does not give. */
  async createOfferedJob(overrides: JobSceneOverrides = {}): Promise<JobScene> {
    const admin = overrides.admin ?? (await this.createAdmin());
    const supplier = overrides.supplier ?? (await this.createSupplier(admin));
    const building = overrides.building ?? (await this.createBuilding(admin));
    const job = await admin.api.post<Job>('/jobs', {
      id: randomUUID(),
      buildingId: building.id,
      supplierId: supplier.id,
      workType: 'Plumbing',
      damageDescription: DAMAGE,
      urgency: 'urgent',
      ...overrides.job,
    });
    return { admin, supplier, building, job };
  }

  async createAcceptedJob(overrides: JobSceneOverrides = {}): Promise<JobScene> {
    const scene = await this.createOfferedJob(overrides);
    return { ...scene, job: await scene.supplier.api.post(`/jobs/${scene.job.id}/accept`) };
  }

  async publishDuvri(admin: Account, building: Building, pdf: SampleFile): Promise<DuvriVersion> {
    const fileKey = await this.uploadFile(admin, 'duvri', pdf);
    return admin.api.post(`/buildings/${building.id}/duvri-versions`, { fileKey });
  }

  /** Checks the supplier in, or out if a visit is open and the last scan is more than 60 seconds old. */
  scanQrCode({ supplier, building, job }: JobScene): Promise<ScanResult> {
    return supplier.api.post(`/jobs/${job.id}/visits`, { scan: `b1:${building.qrToken}` });
  }

  /** Resolves to the `fileKey`. */
  async uploadFile(account: Account, kind: FileKind, file: SampleFile): Promise<string> {
    const form = new FormData();
    form.append('kind', kind);
    form.append('mime', file.mimeType);
    form.append('sizeBytes', String(file.buffer.length));
    form.append('file', new Blob([new Uint8Array(file.buffer)], { type: file.mimeType }), file.name);
    return (await account.api.post<{ fileKey: string }>('/files', form)).fileKey;
  }
}
