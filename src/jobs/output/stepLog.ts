import type { ProblemCode } from '@/types/problem';
import type { ProcessingStep, StepName } from '@/types/record';
import type { Random } from '@/types/services';

/** A record's processing log. Each step has one row, with its latest result. */
export class StepLog {
  private readonly byStep = new Map<StepName, ProcessingStep>();
  private current: StepName = 'decode';

  constructor(
    private readonly recordId: string,
    private readonly random: Random
  ) {}

  get rows(): ProcessingStep[] {
    return [...this.byStep.values()];
  }

  begin(step: StepName): void {
    this.current = step;
  }

  /** The detail goes into reports, so it holds no name, path or tag value. */
  succeed(detail?: string): void {
    this.end(true, detail);
  }

  fail(code: ProblemCode): void {
    this.end(false, code);
  }

  private end(ok: boolean, detail?: string): void {
    const { current: step, recordId } = this;
    const at = new Date().toISOString();
    this.byStep.set(step, { id: this.random.uuid(), recordId, step, at, ok, detail });
  }
}
