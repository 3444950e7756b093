import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { t } from '../../i18n';
import { TOUCH_TARGET } from '../../theme/measures';
import AppText from '../common/AppText';
import IconRow from '../common/IconRow';

interface VolumeRowProps {
  volume: number;
  onChange: (volume: number) => void;
  /** The runner has let go of the slider. */
  onSet: () => void;
}

export default function VolumeRow({ volume, onChange, onSet }: VolumeRowProps) {
  const palette = usePalette();
  const percent = Math.round(volume * 100);
  return (
    <>
      <IconRow
        icon={percent === 0 ? 'volume-mute' : 'volume-high'}
        title={t('settings.volume')}
        detail={t(percent === 0 ? 'permissions.risk.volume.detail' : 'settings.volumeDetail')}
        control={
          <AppText variant="strong" tone="quiet">
            {percent}%
          </AppText>
        }
      />
      <Slider
        accessibilityLabel={t('settings.volume')}
        style={styles.slider}
        maximumValue={100}
        step={10}
        value={percent}
        minimumTrackTintColor={palette.buttonFill}
        maximumTrackTintColor={palette.fieldBorder}
        thumbTintColor={palette.buttonFill}
        onValueChange={(value) => onChange(value / 100)}
        onSlidingComplete={onSet}
      />
    </>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
