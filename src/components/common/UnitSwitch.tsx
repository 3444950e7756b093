import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { t } from '../../i18n';
import { radius, space } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import type { Unit } from '../../types/settings';
import AppText from './AppText';
import Tappable from './Tappable';

interface UnitSwitchProps {
  chosen: Unit;
  onChoose: (unit: Unit) => void;
}

const UNITS: Unit[] = ['mi', 'km'];

export default function UnitSwitch({ chosen, onChoose }: UnitSwitchProps) {
  const styles = useStyles(stylesFor);
  return (
    <View role="radiogroup" style={styles.track}>
      {UNITS.map((unit) => (
        <Tappable
          key={unit}
          role="radio"
          label={t(`common.unit.${unit}`)}
          aria-checked={unit === chosen}
          style={[styles.option, unit === chosen && styles.chosen]}
          onPress={() => onChoose(unit)}
        >
          <AppText variant="strong" tone={unit === chosen ? 'buttonLabel' : 'quiet'} centred>
            {unit}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radius.field, backgroundColor: palette.raised },
    option: { paddingHorizontal: space.medium, borderRadius: radius.field },
    chosen: { backgroundColor: palette.buttonFill },
  });
