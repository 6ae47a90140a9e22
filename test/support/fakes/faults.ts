import type { Files } from '@/types/services';

/** `fail`: one operation throws. `kill`: so does every later one, as if the app were gone. */
export const FAULT_KINDS = ['fail', 'kill'] as const;
type FaultKind = (typeof FAULT_KINDS)[number];

export interface Fault {
  /** Counts the calls to a service, most often Files, and breaks the one whose turn it is. */
  wrap<Service extends object>(service: Service): Service;
  /** The operation that broke, for a test's messages. Null if the work ended before its turn. */
  struck: string | null;
}

const half = (content: Uint8Array | string) => {
  const bytes = Buffer.from(content);
  return bytes.subarray(0, bytes.length >> 1);
};

const halfMoves = [
  (files: Files, _from: string, to: string) => files.remove(to),
  async (files: Files, from: string, to: string) => files.write(to, half(await files.read(from)))
];

/** The states in which each operation can stop, besides having done nothing. */
const HALF_DONE: Record<string, ((files: Files, ...args: never[]) => Promise<void>)[]> = {
  write: [(files, path, content) => files.write(path, half(content))],
  append: [(files, path, bytes) => files.append(path, half(bytes))],
  move: halfMoves,
  copy: halfMoves,
  remove: [
    async (files, path) => {
      const names = await files.list(path);
      for (const name of names.slice(names.length >> 1)) await files.remove(`${path}/${name}`);
    }
  ]
};

/**
 * One fault for each operation of some work, and for each way that operation can stop halfway.
 * Do the same work from the same start with each. The last fault never strikes.
 *
 *     for (const fault of everyFault('kill')) {
 *       const disk = before.clone();
 *       await work(fault.wrap(disk)).catch(() => {});
 *       await relaunchAndCheck(disk, fault.struck);
 *     }
 */
export function* everyFault(kind: FaultKind): Generator<Fault> {
  for (let turn = 0; ; turn++) {
    const untouched = createFault(kind, turn, null);
    yield untouched;
    if (!untouched.operation) return;
    for (const stage of (HALF_DONE[untouched.operation] ?? []).keys()) {
      yield createFault(kind, turn, stage);
    }
  }
}

function createFault(kind: FaultKind, turn: number, stage: number | null) {
  let calls = 0;

  async function call(service: object, operation: string, args: never[]) {
    const mine = calls++;
    if (mine === turn) {
      fault.operation = operation;
      fault.struck = `${kind} at call ${turn}, ${operation}(${args[0] ?? ''}), stage ${stage}`;
      const halfDo = stage === null ? undefined : HALF_DONE[operation]?.[stage];
      await halfDo?.(service as Files, ...args);
    }
    if (mine === turn || (kind === 'kill' && mine > turn)) throw new Error(fault.struck ?? kind);
    return Reflect.get(service, operation).apply(service, args);
  }

  const fault: Fault & { operation: string | null } = {
    operation: null,
    struck: null,
    wrap: service =>
      new Proxy(service, {
        get(target, key) {
          const value = Reflect.get(target, key);
          if (typeof value !== 'function') return value;
          return (...args: never[]) => call(target, String(key), args);
        }
      })
  };
  return fault;
}
