import { type ReactNode, useState } from 'react';

/** The browser moves it by itself; see public/index.html. */
export function Landing({ fresh, children }: { fresh: boolean; children: ReactNode }): ReactNode {
  // An animation that stayed on it would run again whenever its screen came back into view.
  const [moving, setMoving] = useState(fresh);
  return (
    <div className={moving ? 'box landing' : 'box'} onAnimationEnd={() => setMoving(false)}>
      {children}
    </div>
  );
}
