import { closeOverlays, useOverlays } from '../../state/overlays';
import { CrashGuard } from '../crash_guard';
import { LogOutingSheet } from '../plans/log_outing_sheet';
import { Underlay } from './underlay';
import { ClimbSheet } from './climb_sheet';
import { DeleteAccountDialog } from './delete_account_dialog';
import { ConfirmDialog } from './dialog';
import { OptionsSheet } from './options_sheet';
import { UnlockOpener, UnlockSheet } from './unlock_sheet';

/** For a component that draws its own `Sheet` or `Dialog`. */
const Given = ({ Content, ...props }) => <Content {...props} />;

const KINDS = {
  content: Given,
  climb: ClimbSheet,
  outing: LogOutingSheet,
  unlock: UnlockSheet,
  options: OptionsSheet,
  confirm: ConfirmDialog,
  deleteAccount: DeleteAccountDialog,
};

function render({ kind, key, props }) {
  const Overlay = KINDS[kind];
  return <Overlay key={key} {...props} />;
}

export function OverlayHost() {
  const sheet = useOverlays((overlays) => overlays.sheet);
  const dialog = useOverlays((overlays) => overlays.dialog);
  return (
    <CrashGuard onLeave={closeOverlays}>
      {sheet && <Underlay covered={Boolean(dialog)}>{render(sheet)}</Underlay>}
      {dialog && render(dialog)}
      <UnlockOpener />
    </CrashGuard>
  );
}
