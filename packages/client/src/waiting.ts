import type { Lifetime } from './lifetime.ts';
import type { Observable } from './observable.ts';
import { Unreachable } from './errors.ts';

const PATIENCE_MS = 20_000;

/** Resolves once `isMet` holds, asked after each change. Gives up with `Unreachable`. */
export function until(
  lifetime: Lifetime,
  changes: Pick<Observable<unknown>, 'subscribe'>,
  isMet: () => boolean | Promise<boolean>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const finish = (settle: () => void): void => {
      unsubscribe();
      cancel();
      settle();
    };
    const check = (): void => {
      Promise.resolve(isMet()).then(
        (met) => met && finish(resolve),
        (error: unknown) => finish(() => reject(error)),
      );
    };
    const unsubscribe = changes.subscribe(check);
    const cancel = lifetime.after(PATIENCE_MS, () => finish(() => reject(new Unreachable())));
    check();
  });
}
