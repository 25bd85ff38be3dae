import * as Yup from 'yup';

import type { BuildingChanges, BuildingSummary } from '../../types/api';
import { nameSchema, noteSchema } from '../../utils/validation';

export type BuildingFormValues = Record<keyof BuildingChanges, string>;

const POSTCODE_MESSAGE = 'Enter five digits, such as 20121.';
const PROVINCE_MESSAGE = 'Enter two letters, such as MI.';

export const buildingSchema = Yup.object({
  name: nameSchema.required('Enter the building’s name.'),
  street: nameSchema.required('Enter the street and number.'),
  city: nameSchema.required('Enter the city.'),
  postcode: Yup.string()
    .transform((text: string) => text.replace(/\s/g, ''))
    .required(POSTCODE_MESSAGE)
    .matches(/^\d{5}$/, POSTCODE_MESSAGE),
  province: Yup.string()
    .trim()
    .uppercase()
    .required(PROVINCE_MESSAGE)
    .matches(/^[A-Z]{2}$/, PROVINCE_MESSAGE),
  accessNotes: noteSchema,
});

export function getBuildingFormValues(building?: BuildingSummary): BuildingFormValues {
  return {
    name: building?.name ?? '',
    street: building?.street ?? '',
    city: building?.city ?? '',
    postcode: building?.postcode ?? '',
    province: building?.province ?? '',
    accessNotes: building?.accessNotes ?? '',
  };
}

export function buildBuildingChanges(values: BuildingFormValues): BuildingChanges {
  const { accessNotes, ...address } = buildingSchema.cast(values);
  return { ...address, accessNotes: accessNotes || null };
}
