import { type ReactNode, useState } from 'react';
import { Box } from './elements';
import { Stamp } from './Stamp';
import { themedStyles } from './ThemeProvider';
import { Touchable } from './Touchable';
import { TARGET } from './theme';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** The name of whoever ticked it. */
  stampedBy?: string;
}

/** An empty ring that waits for a stamp. */
export function Checkbox({ label, checked, onChange, stampedBy }: CheckboxProps): ReactNode {
  const styles = useStyles();
  const [pressed, setPressed] = useState(false);
  const toggle = (): void => {
    setPressed(true);
    onChange(!checked);
  };
  return (
    <Touchable role="checkbox" aria-checked={checked} aria-label={label} onPress={toggle} style={styles.target}>
      {checked ? <Stamp name={stampedBy} fresh={pressed} /> : <Box style={styles.ring} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: TARGET / 2 },
  ring: { width: 28, height: 28, borderRadius: 14, borderWidth: 1.5, borderColor: colours.edge },
}));
