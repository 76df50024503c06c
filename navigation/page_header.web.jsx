import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from '../components/controls/button';
import { colours, PAGE_TITLE } from '../components/theme';
import { useWording } from '../state/use_wording';

export function PageHeader({ title, onBack }) {
  const { t } = useWording();
  return (
    <View style={styles.header}>
      <IconButton testID="back" label={t('common.back')} icon={faChevronLeft} onPress={onBack} />
      <Text role="heading" aria-level={1} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: 16,
    borderBottomWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.white,
  },
  title: { ...PAGE_TITLE, flexShrink: 1, color: colours.ink },
});
