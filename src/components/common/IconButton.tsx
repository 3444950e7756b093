import { StyleSheet } from 'react-native';
import Icon, { type IconName } from './Icon';
import type { Action } from './PillButton';
import Tappable from './Tappable';

interface IconButtonProps extends Action {
  icon: IconName;
}

export default function IconButton({ icon, ...action }: IconButtonProps) {
  return (
    <Tappable style={styles.button} {...action}>
      <Icon name={icon} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
