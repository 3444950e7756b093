import { StyleSheet } from 'react-native';
import { space } from '../../theme/measures';
import AppText from './AppText';

export default function SectionTitle({ text }: { text: string }) {
  return (
    <AppText role="heading" variant="section" tone="quiet" style={styles.title}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.small } });
