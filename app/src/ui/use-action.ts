import { useState } from 'react';
import { codeOf, type ProblemCode } from '../data/problem';

export interface Action<Args extends unknown[]> {
  /** Never rejects: a failure becomes `problem`. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  problem: ProblemCode | null;
}

/** Something that a button starts, with the state that the screen shows of it. */
export function useAction<Args extends unknown[]>(perform: (...args: Args) => unknown): Action<Args> {
  const [state, setState] = useState<Omit<Action<Args>, 'run'>>({ busy: false, problem: null });
  const run = async (...args: Args): Promise<void> => {
    if (state.busy) return;
    setState({ busy: true, problem: null });
    try {
      await perform(...args);
      setState({ busy: false, problem: null });
    } catch (error) {
      setState({ busy: false, problem: codeOf(error) });
    }
  };
  return { ...state, run };
}
