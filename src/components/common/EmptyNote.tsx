import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { space } from '../../theme/measures';
import type { Palette } from '../../theme/palettes';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface EmptyNoteProps {
  icon: IconName;
  sentence: string;
  detail?: string;
}

export default function EmptyNote({ icon, sentence, detail }: EmptyNoteProps) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.note}>
      <View style={styles.disc}>
        <Icon name={icon} tone="orange" size={30} />
      </View>
      <AppText variant="button" centred>
        {sentence}
      </AppText>
      {detail && (
        <AppText tone="quiet" centred>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    note: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.large,
      paddingHorizontal: space.large,
      paddingVertical: space.section,
    },
    disc: {
      width: 64,
      height: 64,
      borderRadius: 32,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.orangeTint,
    },
  });
