import { useState } from 'react';
import { account } from '../../state/services';
import { useWording } from '../../state/use_wording';
import { TextField } from '../controls/field';
import { Dialog } from './dialog';

export function DeleteAccountDialog() {
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  const [{ busy, problem }, setAttempt] = useState({});
  const word = t('settings.delete_word');

  function deleteAccount() {
    setAttempt({ busy: true });
    account
      .deleteAccount()
      .catch(({ kind }) => setAttempt({ problem: kind === 'unreachable' ? 'delete_offline' : 'delete_failed' }));
  }

  const disabled = busy || typed.trim().toUpperCase() !== word;
  return (
    <Dialog
      title={t('settings.delete_title')}
      text={t('settings.delete_text')}
      confirm={{ label: t('settings.delete'), busy, disabled, onPress: deleteAccount }}
    >
      <TextField
        testID="delete-word"
        label={t('settings.delete_prompt', { word })}
        problem={problem && t(`settings.${problem}`)}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Dialog>
  );
}
