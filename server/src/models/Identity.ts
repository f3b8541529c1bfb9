import {
  type CreationOptional,
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  Model,
  type Sequelize,
} from 'sequelize';

import type { OAuthProvider } from '../schemas/auth.js';

/** A Google or Apple account that signs in as `userId`. */
export class Identity extends Model<InferAttributes<Identity>, InferCreationAttributes<Identity>> {
  declare provider: OAuthProvider;
  declare subject: string;
  declare userId: string;
  /** Apple's refresh token, kept only to revoke it when the account is deleted. */
  declare encryptedRefreshToken: CreationOptional<string | null>;
}

export function initIdentity(sequelize: Sequelize): void {
  Identity.init(
    {
      provider: { type: DataTypes.TEXT, primaryKey: true },
      subject: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      encryptedRefreshToken: DataTypes.TEXT,
    },
    { sequelize, tableName: 'identities' },
  );
}
