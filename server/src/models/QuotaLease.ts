import {
  type CreationOptional,
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  Model,
  type Sequelize,
} from 'sequelize';

import type { QuotaKind } from '../schemas/account.js';

/** One evaluation request. A request and its free repeats share a `unitId`. */
export class QuotaLease extends Model<
  InferAttributes<QuotaLease>,
  InferCreationAttributes<QuotaLease>
> {
  declare id: CreationOptional<string>;
  declare unitId: string;
  declare userId: string;
  declare kind: QuotaKind;
  declare period: string;
  declare recordId: string;
  declare inputHash: string;
  /** Null once the evaluation has succeeded and the lease is committed. */
  declare expiresAt: Date | null;
}

export function initQuotaLease(sequelize: Sequelize): void {
  QuotaLease.init(
    {
      id: { type: DataTypes.BIGINT, autoIncrement: true, primaryKey: true },
      unitId: DataTypes.UUID,
      userId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      period: DataTypes.TEXT,
      recordId: DataTypes.UUID,
      inputHash: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'quota_leases' },
  );
}
