import { type DOMAttributes, type MouseEvent, type ReactNode, useRef } from 'react';
import { domStyle } from './dom-style';
import type { TouchableProps } from './element-props';

const LONG_PRESS_MS = 500;
const SLOP_PX = 10;

interface Hold {
  timer?: ReturnType<typeof setTimeout>;
  x: number;
  y: number;
  byTouch: boolean;
  /** It became a long press, so the click that ends it is no press. */
  long?: boolean;
}

function longPress(hold: { current: Hold | null }, onLongPress: () => void): DOMAttributes<HTMLElement> {
  const letGo = (): void => clearTimeout(hold.current?.timer);
  return {
    onPointerDown({ button, clientX, clientY, pointerType }) {
      letGo();
      const held: Hold = { x: clientX, y: clientY, byTouch: pointerType === 'touch' };
      hold.current = held;
      if (button !== 0) return;
      held.timer = setTimeout(() => {
        held.long = true;
        onLongPress();
      }, LONG_PRESS_MS);
    },
    onPointerMove({ clientX, clientY }) {
      if (hold.current && Math.hypot(clientX - hold.current.x, clientY - hold.current.y) > SLOP_PX) letGo();
    },
    onPointerUp: letGo,
    onPointerCancel: letGo,
    onPointerLeave: letGo,
    onContextMenu: (event) => hold.current?.byTouch && event.preventDefault(),
  };
}

/** A button of the browser's own, which answers the keyboard. public/index.html shows the press and the hover. */
export function Touchable({ style, filled, onPress, onLongPress, testID, ...rest }: TouchableProps): ReactNode {
  const hold = useRef<Hold | null>(null);
  const click = (event: MouseEvent): void => {
    event.stopPropagation();
    // A click from the keyboard has no detail.
    if (!(event.detail && hold.current?.long)) onPress();
  };
  return (
    <button
      type="button"
      {...rest}
      {...domStyle(filled ? 'box touchable' : 'box touchable tinted', style)}
      {...(onLongPress && longPress(hold, onLongPress))}
      data-testid={testID}
      onClick={click}
    />
  );
}
