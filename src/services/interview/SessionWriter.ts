import { CoalescingWriter } from '@/domain/CoalescingWriter';
import type { InterviewSession, SessionTurn } from '@/domain/interview/session';

export interface SessionWriterDependencies {
  saveSession(session: InterviewSession, changedTurns: SessionTurn[]): Promise<void>;
  onSaveError(): void;
}

/** Stores each change as it happens. After a failed write, the next one includes every turn. */
export class SessionWriter {
  private readonly writer = new CoalescingWriter((session: InterviewSession) =>
    this.saveChangedTurns(session),
  );
  private lastWrite = Promise.resolve();

  constructor(
    private readonly dependencies: SessionWriterDependencies,
    private writtenTurns: SessionTurn[],
  ) {}

  writeSession(session: InterviewSession): void {
    this.lastWrite = this.writer.writeValue(session);
  }

  flushPendingWrite(): void {
    this.writer.flushPendingWrite();
  }

  /** Never rejects. */
  waitForWrites(): Promise<void> {
    return this.lastWrite;
  }

  private saveChangedTurns(session: InterviewSession): Promise<void> {
    const changedTurns = session.turns.filter((turn) => turn !== this.writtenTurns[turn.index]);
    this.writtenTurns = session.turns;
    return this.dependencies.saveSession(session, changedTurns).catch(() => {
      this.writtenTurns = [];
      this.dependencies.onSaveError();
    });
  }
}
