import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  Model,
  type Sequelize,
} from 'sequelize';

export class AuthToken extends Model<
  InferAttributes<AuthToken>,
  InferCreationAttributes<AuthToken>
> {
  declare tokenHash: string;
  declare userId: string;
  declare expiresAt: Date;
}

export function initAuthToken(sequelize: Sequelize): void {
  AuthToken.init(
    {
      tokenHash: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'auth_tokens' },
  );
}
