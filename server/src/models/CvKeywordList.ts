import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  Model,
  type Sequelize,
} from 'sequelize';

import type { CvKeyword } from '../schemas/cvAnalysis.js';

/** The keywords expected for one role and job description. A row refers to no user and no CV. */
export class CvKeywordList extends Model<
  InferAttributes<CvKeywordList>,
  InferCreationAttributes<CvKeywordList>
> {
  declare targetHash: string;
  declare keywords: CvKeyword[];
}

export function initCvKeywordList(sequelize: Sequelize): void {
  CvKeywordList.init(
    { targetHash: { type: DataTypes.TEXT, primaryKey: true }, keywords: DataTypes.JSONB },
    { sequelize, tableName: 'cv_keyword_lists' },
  );
}
