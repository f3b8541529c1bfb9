import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  Model,
  type Sequelize,
} from 'sequelize';

import type { CvKeyword } from '../schemas/cvAnalysis.js';

/** The keywords that one user is scored by for a role and job description. It holds no CV text. */
export class CvKeywordList extends Model<
  InferAttributes<CvKeywordList>,
  InferCreationAttributes<CvKeywordList>
> {
  /** An HMAC of the user id, the role and the job description. */
  declare targetHash: string;
  declare userId: string;
  declare keywords: CvKeyword[];
  declare expiresAt: Date;
}

export function initCvKeywordList(sequelize: Sequelize): void {
  CvKeywordList.init(
    {
      targetHash: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      keywords: DataTypes.JSONB,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'cv_keyword_lists' },
  );
}
