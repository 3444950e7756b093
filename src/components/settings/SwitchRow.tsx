import { StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import IconRow, { type IconRowProps } from '../common/IconRow';
import Tappable from '../common/Tappable';

interface SwitchRowProps extends Pick<IconRowProps, 'icon' | 'title' | 'detail'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control: the system's switch alone is too small for a glove. */
export default function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps) {
  const palette = usePalette();
  const picture = (
    <View aria-hidden style={styles.picture}>
      <Switch
        value={isOn}
        thumbColor="#FFFFFF"
        trackColor={{ true: palette.buttonFill, false: palette.fieldBorder }}
        ios_backgroundColor={palette.fieldBorder}
      />
    </View>
  );
  return (
    <Tappable
      role="switch"
      label={row.title}
      accessibilityHint={row.detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <IconRow {...row} control={picture} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
