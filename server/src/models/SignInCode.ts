import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  Model,
  type Sequelize,
} from 'sequelize';

/** The latest code sent to an address. Both the address and the code are stored as HMACs. */
export class SignInCode extends Model<
  InferAttributes<SignInCode>,
  InferCreationAttributes<SignInCode>
> {
  declare emailHash: string;
  declare codeHash: string;
  declare attemptCount: number;
  declare expiresAt: Date;
}

export function initSignInCode(sequelize: Sequelize): void {
  SignInCode.init(
    {
      emailHash: { type: DataTypes.TEXT, primaryKey: true },
      codeHash: DataTypes.TEXT,
      attemptCount: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sign_in_codes' },
  );
}
