import { useState } from 'react';
import { useStore } from 'zustand';
import { account } from '../../state/services';
import { useWording } from '../../state/use_wording';
import { TextField } from '../controls/field';
import { Dialog } from './dialog';

export function DeleteAccountDialog() {
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  const [{ busy, failure }, setAttempt] = useState({});
  const isUnanswered = useStore(account.store, (state) => state.deleting);
  const word = t('account.delete_word');

  function deleteAccount() {
    setAttempt({ busy: true });
    account.deleteAccount().catch((error) => setAttempt({ failure: error }));
  }

  const neverAsked = failure?.kind === 'unreachable' ? 'delete_offline' : 'delete_failed';
  const disabled = busy || typed.trim().toUpperCase() !== word;
  return (
    <Dialog
      title={t('account.delete_title')}
      text={t('account.delete_text')}
      // Once asked for, a deletion cannot be called back.
      locked={busy}
      cancelLabel={isUnanswered && !busy ? t('common.close') : undefined}
      confirm={{ label: t('account.delete'), busy, disabled, onPress: deleteAccount }}
    >
      <TextField
        testID="delete-word"
        label={t('account.delete_prompt', { word })}
        problem={failure && t(`account.${isUnanswered ? 'delete_unknown' : neverAsked}`)}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Dialog>
  );
}
