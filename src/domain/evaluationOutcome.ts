import type { FailureCode } from './errors';

/** `skipped`: the record is already being evaluated, or was scored or deleted. */
export type EvaluationOutcome = 'scored' | 'skipped' | FailureCode;
