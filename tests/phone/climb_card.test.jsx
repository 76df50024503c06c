import { render, screen } from '@testing-library/react-native';
import { ClimbCard } from '../../components/cards/climb_card';
import { WordingProvider } from '../../state/use_wording';
import { climbBody } from '../support/samples.js';

describe('a climb’s card', () => {
  const show = (changes, props) =>
    render(
      <WordingProvider>
        <ClimbCard testID="card" climb={climbBody({ id: 'a', sync_state: 'synced', ...changes })} {...props} />
      </WordingProvider>,
    );

  test('under its peak has the date as its title, and all of the notes', () => {
    show({ date_precision: 'month', notes: 'Fog\nThen sun' }, { underPeak: true, fullNotes: true });
    expect(screen.getByTestId('card')).toHaveTextContent('July 2026SyncedFog Then sun');
    expect(screen.getByText(/Then sun/)).not.toHaveProp('numberOfLines');
  });

  test('is marked while notes from another phone wait for a choice', () => {
    show({ rival_notes: [{ id: 'b', text: 'Rain', at: '2026-07-02T10:00:00.000Z' }] });
    expect(screen.getByTestId('rival-notes-mark')).toHaveTextContent(/another phone/);
  });

  test.each([
    ['future_day', 'Date cannot be in the future'],
    ['not_invented_yet', 'The server did not accept it'],
    [undefined, 'The server did not accept it'],
  ])('explains the refusal %s', (refusal, reason) => {
    show({ sync_state: 'conflict', refusal });
    expect(screen.getByText(`Not synced. ${reason}. Edit it to try again.`)).toBeOnTheScreen();
  });
});
