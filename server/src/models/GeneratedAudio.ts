import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  Model,
  type Sequelize,
} from 'sequelize';

export class GeneratedAudio extends Model<
  InferAttributes<GeneratedAudio>,
  InferCreationAttributes<GeneratedAudio>
> {
  /** An HMAC of the owner and the synthesis settings, plus the format's extension. */
  declare fileName: string;
  /** Null for audio that all users share. */
  declare userId: string | null;
  declare content: Buffer;
  declare expiresAt: Date;
}

export function initGeneratedAudio(sequelize: Sequelize): void {
  GeneratedAudio.init(
    {
      fileName: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      content: DataTypes.BLOB,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'generated_audio' },
  );
}
