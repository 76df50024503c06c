import { InvitationCard } from '../../components/cards/invitation_card';
import { Page } from '../../components/layout/page';
import { useSession } from '../../state/diary_hooks';

export function AddManyPage() {
  return <Page>{!useSession() && <InvitationCard />}</Page>;
}
