import * as Yup from 'yup';

import type { ProfileInput, Role, User } from '../../types/api';
import { nameSchema, phoneSchema } from '../../utils/validation';

export interface ProfileFormValues {
  role: Role | null;
  displayName: string;
  company: string;
  trade: string;
  phone: string;
}

function requireForSupplier(message: string): Yup.StringSchema {
  return nameSchema.when('role', { is: 'supplier', then: (schema) => schema.required(message) });
}

export const profileSchema = Yup.object({
  role: Yup.string().required('Choose how you will use Portone.'),
  displayName: nameSchema.required('Enter your name.'),
  company: requireForSupplier('Enter your company name.'),
  trade: requireForSupplier('Choose your trade.'),
  phone: phoneSchema,
});

export function getProfileFormValues({ role, displayName, company, trade, phone }: User): ProfileFormValues {
  return { role, displayName, company: company ?? '', trade: trade ?? '', phone: phone ?? '' };
}

export function buildProfileInput({
  role,
  displayName,
  company,
  trade,
  phone,
}: ProfileFormValues): Partial<ProfileInput> {
  return {
    role: role ?? undefined,
    displayName: displayName.trim(),
    company: company.trim() || null,
    trade: role === 'supplier' ? trade.trim() : null,
    phone: phone.trim() || null,
  };
}
