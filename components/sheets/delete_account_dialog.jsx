import { useState } from 'react';
import { account } from '../../state/services';
import { useWording } from '../../state/use_wording';
import { TextField } from '../controls/field';
import { Dialog } from './dialog';

export function DeleteAccountDialog() {
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  const [{ busy, problem }, setAttempt] = useState({});
  const word = t('account.delete_word');

  function deleteAccount() {
    setAttempt({ busy: true });
    account
      .deleteAccount()
      .catch(({ kind }) => setAttempt({ problem: kind === 'unreachable' ? 'delete_offline' : 'delete_failed' }));
  }

  const disabled = busy || typed.trim().toUpperCase() !== word;
  return (
    <Dialog
      title={t('account.delete_title')}
      text={t('account.delete_text')}
      confirm={{ label: t('account.delete'), busy, disabled, onPress: deleteAccount }}
    >
      <TextField
        testID="delete-word"
        label={t('account.delete_prompt', { word })}
        problem={problem && t(`account.${problem}`)}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Dialog>
  );
}
