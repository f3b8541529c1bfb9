import type { InterviewSession, SessionTurn } from '@/domain/interview/session';

export interface SessionWriterDependencies {
  saveSession(session: InterviewSession, changedTurns: SessionTurn[]): Promise<void>;
  onSaveError(): void;
}

/** Stores each change as it happens. After a failed write, the next one includes every turn. */
export class SessionWriter {
  private lastWrite = Promise.resolve();

  constructor(
    private readonly dependencies: SessionWriterDependencies,
    private writtenTurns: SessionTurn[],
  ) {}

  writeSession(session: InterviewSession): void {
    const changedTurns = session.turns.filter((turn) => turn !== this.writtenTurns[turn.index]);
    this.writtenTurns = session.turns;
    this.lastWrite = this.dependencies.saveSession(session, changedTurns).catch(() => {
      this.writtenTurns = [];
      this.dependencies.onSaveError();
    });
  }

  /** Never rejects. */
  waitForWrites(): Promise<void> {
    return this.lastWrite;
  }
}
