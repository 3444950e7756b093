import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { t } from '../../i18n';
import { radius, space } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import type { CourseType } from '../../types/race';
import AppText from '../common/AppText';
import Icon, { type IconName } from '../common/Icon';
import SideBySide from '../common/SideBySide';
import Tappable from '../common/Tappable';

interface CourseTilesProps {
  chosen: CourseType;
  onChoose: (courseType: CourseType) => void;
}

const TILES: { courseType: CourseType; icon: IconName }[] = [
  { courseType: 'loop', icon: 'sync' },
  { courseType: 'outAndBack', icon: 'swap-horizontal' },
];

export default function CourseTiles({ chosen, onChoose }: CourseTilesProps) {
  const styles = useStyles(stylesFor);
  return (
    <View role="radiogroup" aria-label={t('format.course')}>
      <SideBySide leastWidth={120}>
        {TILES.map(({ courseType, icon }) => {
          const isChosen = courseType === chosen;
          const tone = isChosen ? 'orange' : 'quiet';
          const label = t(`format.courseType.${courseType}`);
          return (
            <Tappable
              key={courseType}
              role="radio"
              label={label}
              aria-checked={isChosen}
              style={[styles.tile, isChosen && styles.chosen]}
              onPress={() => onChoose(courseType)}
            >
              <Icon name={icon} tone={tone} size={24} />
              <AppText variant="strong" tone={tone} centred>
                {label}
              </AppText>
              <View style={styles.tick}>
                {isChosen && <Icon name="checkmark-circle" tone={tone} size={18} />}
              </View>
            </Tappable>
          );
        })}
      </SideBySide>
    </View>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      gap: space.tight,
      padding: space.medium,
      borderWidth: 1.5,
      borderRadius: radius.card,
      borderColor: palette.cardBorder,
      backgroundColor: palette.card,
    },
    chosen: { borderColor: palette.orange },
    tick: { position: 'absolute', top: space.small, right: space.small },
  });
