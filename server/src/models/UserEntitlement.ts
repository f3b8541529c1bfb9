import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  Model,
  type Sequelize,
} from 'sequelize';

export class UserEntitlement extends Model<
  InferAttributes<UserEntitlement>,
  InferCreationAttributes<UserEntitlement>
> {
  declare userId: string;
  declare productId: string;
  /** Null for an entitlement that never expires. */
  declare expiresAt: Date | null;
}

export function initUserEntitlement(sequelize: Sequelize): void {
  UserEntitlement.init(
    {
      userId: { type: DataTypes.UUID, primaryKey: true },
      productId: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'entitlements' },
  );
}
