import { type ReactNode, useCallback, useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { MOST_ZOOM, type Size, type ZoomableProps } from './zoomable-types';

interface Point {
  clientX: number;
  clientY: number;
}

const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE = 60;

function middleOf(element: HTMLElement): Point {
  const { left, top, width, height } = element.getBoundingClientRect();
  return { clientX: left + width / 2, clientY: top + height / 2 };
}

/** Sizes the content, then scrolls its point `x`, `y` (from 0 to 1) to `under`. */
function place(frame: HTMLElement, size: Size, scale: number, { x, y }: { x: number; y: number }, under: Point): void {
  const content = frame.firstElementChild as HTMLElement;
  content.style.width = `${size.width * scale}px`;
  content.style.height = `${size.height * scale}px`;
  const { left, top, width, height } = content.getBoundingClientRect();
  frame.scrollBy(left + x * width - under.clientX, top + y * height - under.clientY);
}

function pinchOf(touches: TouchList): (Point & { span: number }) | null {
  const [a, b] = [touches[0], touches[1]];
  if (!a || !b) return null;
  const span = Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
  return { span, clientX: (a.clientX + b.clientX) / 2, clientY: (a.clientY + b.clientY) / 2 };
}

/** A scrolling box whose content grows, so that panning is the browser's own: by finger, wheel or arrow keys. */
export function Zoomable({ ref, label, size, focus, onSwipe, children }: ZoomableProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const scale = useRef(1);
  const touchedAt = useRef<number | null>(null);
  const { width, height } = size;
  const { x = 0.5, y = 0, scale: firstScale = 1 } = focus ?? {};

  const zoomBy = useCallback(
    (factor: number, at?: Point) => {
      const content = frame.current?.firstElementChild?.getBoundingClientRect();
      if (!frame.current || !content) return;
      const under = at ?? middleOf(frame.current);
      const point = {
        x: (under.clientX - content.left) / content.width,
        y: (under.clientY - content.top) / content.height,
      };
      scale.current = Math.min(Math.max(scale.current * factor, 1), MOST_ZOOM);
      place(frame.current, { width, height }, scale.current, point, under);
    },
    [width, height],
  );
  useImperativeHandle(ref, () => ({ zoomBy }));

  useLayoutEffect(() => {
    scale.current = firstScale;
    if (frame.current) place(frame.current, { width, height }, firstScale, { x, y }, middleOf(frame.current));
  }, [width, height, x, y, firstScale]);

  // React's own wheel and touch listeners are passive, and could not keep the whole page from zooming.
  useEffect(() => {
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    let span: number | undefined;
    const onPinch = (event: TouchEvent): void => {
      const pinch = pinchOf(event.touches);
      if (pinch && event.cancelable) event.preventDefault();
      if (pinch && span && event.type === 'touchmove') zoomBy(pinch.span / span, pinch);
      span = pinch?.span;
    };
    // A pinch on a trackpad arrives as a wheel event with Control held.
    const onWheel = (event: WheelEvent): void => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      zoomBy(Math.exp(-event.deltaY / 150), event);
    };
    frame.current?.addEventListener('touchstart', onPinch, options);
    frame.current?.addEventListener('touchmove', onPinch, options);
    frame.current?.addEventListener('wheel', onWheel, options);
    return () => listening.abort();
  }, [zoomBy]);

  return (
    <div
      ref={frame}
      role="img"
      aria-label={label}
      // biome-ignore lint/a11y/noNoninteractiveTabindex: the arrow keys scroll it
      tabIndex={0}
      style={{ flex: 1, minHeight: 0, display: 'flex', overflow: 'auto', touchAction: 'pan-x pan-y' }}
      onDoubleClick={(event) => zoomBy(scale.current > 1 ? 0 : DOUBLE_TAP_ZOOM, event)}
      onTouchStart={({ touches }) => {
        touchedAt.current = touches.length === 1 && scale.current === 1 ? (touches[0]?.clientX ?? null) : null;
      }}
      onTouchEnd={({ changedTouches }) => {
        const moved = touchedAt.current === null ? 0 : (changedTouches[0]?.clientX ?? 0) - touchedAt.current;
        if (Math.abs(moved) > SWIPE) onSwipe(moved < 0 ? 1 : -1);
      }}
    >
      <div style={{ flex: 'none', margin: 'auto', display: 'flex', userSelect: 'none' }}>{children}</div>
    </div>
  );
}
