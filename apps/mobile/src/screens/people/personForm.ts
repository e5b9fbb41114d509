import type { Employee } from '@crewfold/api-client';
import { z } from 'zod';

import { allowEmail, allowRecord, allowText, requireChoice, requireText } from '../../utils/fieldSchemas';
import { getManager } from './employment';
import { getPayDefaults, PAY_SCHEMAS } from './payFields';

const PROFILE_SCHEMAS = {
  name: requireText('Enter a name', 120),
  department: requireText('Enter a department', 80),
  jobTitle: allowText(80),
  phone: allowText(40),
  email: allowEmail(),
};

const EMPLOYMENT_SCHEMAS = {
  employeeNumber: allowText(32),
  joinDate: requireChoice('Choose a join date'),
  managerId: allowRecord(),
  workingDays: z.array(z.number()).transform((weekdays) => (weekdays.length > 0 ? weekdays : null)),
};

const candidateSchema = z.object(PROFILE_SCHEMAS);
const employeeSchema = candidateSchema.extend(EMPLOYMENT_SCHEMAS);
const newEmployeeSchema = employeeSchema.extend(PAY_SCHEMAS);

export type PersonInput = z.input<typeof candidateSchema> & Partial<z.input<typeof newEmployeeSchema>>;
export type PersonOutput = z.output<typeof candidateSchema> & Partial<z.output<typeof newEmployeeSchema>>;

/** Each schema drops the values of the sections that its form does not show. */
export const PERSON_SCHEMAS: Record<'candidate' | 'employee' | 'newEmployee', z.ZodType<PersonOutput, PersonInput>> = {
  candidate: candidateSchema,
  employee: employeeSchema,
  newEmployee: newEmployeeSchema,
};

export function getPersonDefaults(employee: Employee | undefined, today: string): PersonInput {
  return {
    name: employee?.name ?? '',
    department: employee?.department ?? '',
    jobTitle: employee?.jobTitle ?? '',
    phone: employee?.phone ?? '',
    email: employee?.email ?? '',
    employeeNumber: employee?.employeeNumber ?? '',
    joinDate: employee?.joinDate ?? today,
    managerId: getManager(employee),
    workingDays: employee?.workingDays ?? [],
    ...getPayDefaults(employee),
  };
}
