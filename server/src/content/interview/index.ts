import { CUSTOMER_SERVICE_FAMILY } from './customerService/index.js';
import { DATA_FAMILY } from './data/index.js';
import { DESIGN_FAMILY } from './design/index.js';
import { EDUCATION_FAMILY } from './education/index.js';
import { ENGINEERING_FAMILY } from './engineering/index.js';
import { FINANCE_FAMILY } from './finance/index.js';
import { findRoleFamilyId } from './findRoleFamilyId.js';
import { GENERAL_FAMILY } from './general/index.js';
import { HEALTHCARE_FAMILY } from './healthcare/index.js';
import { MARKETING_FAMILY } from './marketing/index.js';
import { OPERATIONS_FAMILY } from './operations/index.js';
import { PRODUCT_FAMILY } from './product/index.js';
import { SALES_FAMILY } from './sales/index.js';
import { SOFTWARE_FAMILY } from './software/index.js';
import type { RoleFamily, RoleFamilyId } from '../../domain/interview/catalog.js';

export { LEVEL_EXPECTATIONS } from './levelExpectations.js';

export const ROLE_FAMILIES: Record<RoleFamilyId, RoleFamily> = {
  software: SOFTWARE_FAMILY,
  data: DATA_FAMILY,
  product: PRODUCT_FAMILY,
  design: DESIGN_FAMILY,
  marketing: MARKETING_FAMILY,
  sales: SALES_FAMILY,
  finance: FINANCE_FAMILY,
  operations: OPERATIONS_FAMILY,
  customer_service: CUSTOMER_SERVICE_FAMILY,
  healthcare: HEALTHCARE_FAMILY,
  education: EDUCATION_FAMILY,
  engineering: ENGINEERING_FAMILY,
  general: GENERAL_FAMILY,
};

/** Returns the general family when `title` matches no other. */
export function findRoleFamily(title: string): RoleFamily {
  return ROLE_FAMILIES[findRoleFamilyId(title)];
}
