import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { awaitsAnswer, reviewTicks } from '../../rules/climb_list/review.js';
import { useFormState } from '../../state/add_many_hooks';
import { showToast } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Button } from '../controls/button';
import { Problem } from '../controls/field';
import { colours, GUTTER } from '../theme';

// It cannot scroll, and must leave the list most of a small screen.
const LARGEST_SCALE = 1.3;

export function undoAction(form, t) {
  const tell = (key) => () => showToast(t(key));
  return { label: t('climb.undo'), onPress: () => form.undo().then(tell('many.undone'), tell('many.undo_failed')) };
}

/** The one Save, for the `listed` rows and the ticked peaks together. It says what it will leave out. */
export function SaveBar({ form, listed, today }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const ticks = useFormState(form, (state) => state.ticks);
  const isUnread = useFormState(form, ({ text, reading }) => !reading && /\S/.test(text));
  const saving = useFormState(form, (state) => state.saving);
  const failed = useFormState(form, (state) => state.failed);
  const rows = [...listed, ...reviewTicks(ticks, today)];
  const count = rows.filter((row) => row.isTicked).length;
  const waiting = rows.filter(awaitsAnswer).length;
  const leftOut = rows.length - count - waiting;
  const omissions = [
    waiting && t('many.waiting', { count: waiting }),
    leftOut && t('many.left_out', { count: leftOut }),
  ];
  const line = isUnread ? t('many.read_first') : omissions.filter(Boolean).join(' · ');

  async function save() {
    const added = await form.save();
    if (added === 0) return;
    showToast(t('many.added', { count: added }), { action: undoAction(form, t) });
    const { reading, ticks: unsaved } = form.store.getState();
    if (!reading && Object.keys(unsaved).length === 0 && navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={[styles.bar, { paddingBottom: bottom + 8 }]}>
      {failed && <Problem>{t('many.failed')}</Problem>}
      {line !== '' && (
        <AppText testID="many-omissions" role="status" kind="small" colour="amberInk" centred maxScale={LARGEST_SCALE}>
          {line}
        </AppText>
      )}
      <Button
        testID="many-save"
        label={count > 0 ? t('many.save', { count }) : t('many.save_none')}
        busy={saving}
        disabled={count === 0 || isUnread || saving}
        onPress={save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.white,
  },
});
