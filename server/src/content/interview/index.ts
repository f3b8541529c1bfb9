import type { RoleFamily, RoleFamilyId } from '../../domain/interview/catalog.js';
import { findRoleFamilyId } from './findRoleFamilyId.js';
import { GENERAL_FAMILY } from './general/index.js';
import { SOFTWARE_FAMILY } from './software/index.js';

export { LEVEL_EXPECTATIONS } from './levelExpectations.js';

export const ROLE_FAMILIES: Record<RoleFamilyId, RoleFamily> = {
  software: SOFTWARE_FAMILY,
  data: GENERAL_FAMILY,
  product: GENERAL_FAMILY,
  design: GENERAL_FAMILY,
  marketing: GENERAL_FAMILY,
  sales: GENERAL_FAMILY,
  finance: GENERAL_FAMILY,
  operations: GENERAL_FAMILY,
  customer_service: GENERAL_FAMILY,
  healthcare: GENERAL_FAMILY,
  education: GENERAL_FAMILY,
  engineering: GENERAL_FAMILY,
  general: GENERAL_FAMILY,
};

/** Returns the general family when `title` matches no other. */
export function findRoleFamily(title: string): RoleFamily {
  return ROLE_FAMILIES[findRoleFamilyId(title)];
}
