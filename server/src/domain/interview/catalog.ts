export type RoleFamilyId =
  | 'software'
  | 'data'
  | 'product'
  | 'design'
  | 'marketing'
  | 'sales'
  | 'finance'
  | 'operations'
  | 'customer_service'
  | 'healthcare'
  | 'education'
  | 'engineering'
  | 'general';

export type Competency = {
  /** Unique in the catalogue. The app stores it, so it never changes. */
  id: string;
  name: string;
  /** 1 suits an early question; 3 is the hardest. */
  difficulty: 1 | 2 | 3;
  /** Makes sense only as the first question. Its difficulty must be 1. */
  isOpening?: true;
  /** For entry and mid level. `{role}` stands for the candidate's target role. */
  juniorQuestion: string;
  /** For senior and lead level. */
  seniorQuestion: string;
  /** Three or four short phrases that name what a strong answer covers. */
  expectedPoints: string[];
};

export type DesignStage = 'requirements' | 'design' | 'detail' | 'scale' | 'failure';

export type DesignProblem = {
  id: string;
  title: string;
  /** Shown for the whole interview. */
  juniorStatement: string;
  seniorStatement: string;
  /** Facts that the interviewer gives when the candidate asks a clarifying question. */
  constraints: string[];
  /** Two questions per stage. The second is asked only in interviews of over five questions. */
  stages: Record<DesignStage, [Competency, Competency]>;
};

export type RoleFamily = {
  id: RoleFamilyId;
  name: string;
  /** What an interviewer in this field assesses in technical and design answers. */
  rubric: string;
  /** At least 15 per type, including the competencies that all families share. */
  competencies: Record<'hr' | 'behavioral' | 'technical', Competency[]>;
  /** At least three. */
  designProblems: DesignProblem[];
};
