import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useBrowserBack } from '../platform/browser-leaving';
import { Layer } from '../platform/layer';

const CoverContext = createContext<((by: 1 | -1) => void) | null>(null);

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer. One that is opened from another hides that one from screen readers, which a browser does not. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const coverParent = use(CoverContext);
  const [covers, setCovers] = useState(0);
  const [cover] = useState(() => (by: number) => setCovers((count) => count + by));
  useBrowserBack('overlay', covers ? null : onClose);
  useEffect(() => {
    coverParent?.(1);
    return () => coverParent?.(-1);
  }, [coverParent]);
  return (
    <Layer label={label} covered={covers > 0} onBack={onClose}>
      <CoverContext value={cover}>{children}</CoverContext>
    </Layer>
  );
}
