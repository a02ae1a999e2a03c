import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCreateEvent } from '../src/hooks/useEvents';
import { usePracticeSessions, useSavePractice } from '../src/hooks/usePractice';
import { useEventStep, useSaveTeam, useTeamEvents } from '../src/hooks/useTeams';
import { EventDetailScreen } from '../src/screens/Events/EventDetailScreen';
import { InvitePlayersScreen } from '../src/screens/Teams/InvitePlayersScreen';
import { connectionsService } from '../src/services/connections.service';
import { eventsService } from '../src/services/events.service';
import { practiceService } from '../src/services/practice.service';
import { queryClient } from '../src/services/queryCache';
import { teamsService } from '../src/services/teams.service';
import { useDialogStore } from '../src/store/dialogStore';
import { useSessionStore } from '../src/store/sessionStore';
import {
  answerQuestion,
  createPage,
  mockFirstResponse,
  mockPendingResponse,
  renderQueryHook,
  renderScreen,
} from './support/render-screen';

const ANN = { id: 'ann', displayName: 'Ann' };
const BEN = { id: 'ben', displayName: 'Ben' };
const TEAM = { id: 'team', members: [], invitations: [] };
const EVENT = {
  id: 'event',
  organizerUserId: 'me',
  title: 'League night',
  gameType: 'league',
  startsAt: '2100-07-10T19:00:00Z',
  endsAt: '2100-07-10T22:00:00Z',
  day: '2100-07-10',
  venue: { id: 'venue', name: 'The Rail Bar', timeZone: 'UTC' },
  capacity: 8,
  status: 'scheduled',
  participantCount: 0,
  attendance: null,
};
const JOINED_EVENT = { ...EVENT, participantCount: 1, attendance: 'going' };

async function renderEventDetail(event, ...participants) {
  mockFirstResponse(eventsService, 'event', event);
  mockFirstResponse(eventsService, 'roster', createPage(...participants));
  await renderScreen(EventDetailScreen, { id: event.id });
}

beforeAll(() => useSessionStore.setState({ session: { userId: 'me' } }));
beforeEach(() => queryClient.clear());

describe('events', () => {
  test('a created event is cached for its detail screen', async () => {
    mockFirstResponse(eventsService, 'create', EVENT);
    const write = renderQueryHook(useCreateEvent);

    await act(() => write.current.submit({}));

    expect(queryClient.getQueryData(['events', EVENT.id])).toEqual(EVENT);
  });

  test('the roster shows a skeleton until it includes the first participant', async () => {
    mockFirstResponse(eventsService, 'seat', JOINED_EVENT);
    await renderEventDetail(EVENT);

    fireEvent.press(await screen.findByLabelText('Join'));

    await screen.findByText('You are going');
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('the roster is empty as soon as the last participant has left', async () => {
    mockFirstResponse(eventsService, 'seat', EVENT);
    await renderEventDetail(JOINED_EVENT, { id: 'me', displayName: 'Maya', attendance: 'going' });
    await screen.findByText('Maya');

    fireEvent.press(screen.getByLabelText('Leave'));

    await screen.findByText('Nobody has joined yet.');
    expect(screen.queryByText('Maya')).not.toBeOnTheScreen();
  });

  test('the menu button is busy while a cancellation is pending', async () => {
    mockPendingResponse(eventsService, 'cancel');
    await renderEventDetail(EVENT);
    fireEvent.press(await screen.findByLabelText('More'));
    const cancelItem = useDialogStore.getState().menu.items.find(({ label }) => label === 'Cancel event');

    cancelItem.onPress();
    await answerQuestion(true);

    expect(screen.getByLabelText('More')).toBeBusy();
  });

  test("a removed player's button stays busy until the roster has reloaded", async () => {
    const participants = [ANN, BEN].map((player) => ({ ...player, attendance: 'going' }));
    mockFirstResponse(eventsService, 'removePlayer', { ...EVENT, participantCount: 1 });
    await renderEventDetail({ ...EVENT, participantCount: 2 }, ...participants);
    fireEvent.press(await screen.findByLabelText('Remove Ann'));

    await answerQuestion(true);

    expect(screen.getByLabelText('Remove Ann')).toBeBusy();
  });
});

describe('teams', () => {
  test('a created team is cached for its detail screen', async () => {
    mockFirstResponse(teamsService, 'create', TEAM);
    const write = renderQueryHook(() => useSaveTeam());

    await act(() => write.current.submit({}));

    expect(queryClient.getQueryData(['teams', TEAM.id])).toEqual(TEAM);
  });

  test('an invitation stays busy when a second one is sent', async () => {
    mockFirstResponse(teamsService, 'read', TEAM);
    mockFirstResponse(
      connectionsService,
      'list',
      createPage({ id: '1', player: ANN }, { id: '2', player: BEN }),
    );
    mockPendingResponse(teamsService, 'invite');
    await renderScreen(InvitePlayersScreen, { teamId: TEAM.id });

    fireEvent.press(await screen.findByLabelText('Invite Ann'));
    fireEvent.press(screen.getByLabelText('Invite Ben'));

    await waitFor(() => expect(screen.getByLabelText('Invite Ben')).toBeBusy());
    expect(screen.getByLabelText('Invite Ann')).toBeBusy();
  });

  test("linking an event stays pending until the team's events have reloaded", async () => {
    mockFirstResponse(teamsService, 'events', createPage());
    mockFirstResponse(teamsService, 'link', undefined);
    const hooks = renderQueryHook(() => ({
      events: useTeamEvents(TEAM.id),
      write: useEventStep(TEAM.id, 'link'),
    }));
    await waitFor(() => expect(hooks.current.events.query.isSuccess).toBe(true));
    const onDone = jest.fn();

    await act(async () => hooks.current.write.run(EVENT.id, onDone));

    expect(queryClient.isFetching()).toBe(1);
    expect(onDone).not.toHaveBeenCalled();
  });
});

describe('practice', () => {
  async function saveSession(onDone?: () => void) {
    mockFirstResponse(practiceService, 'list', createPage());
    const hooks = renderQueryHook(() => ({ sessions: usePracticeSessions(), write: useSavePractice() }));
    await waitFor(() => expect(hooks.current.sessions.query.isSuccess).toBe(true));
    await act(async () => hooks.current.write.run({}, onDone));
  }

  test('saving a session stays pending until the log has reloaded', async () => {
    const onDone = jest.fn();
    mockFirstResponse(practiceService, 'log', { id: 'session' });

    await saveSession(onDone);

    expect(queryClient.isFetching()).toBe(1);
    expect(onDone).not.toHaveBeenCalled();
  });

  test('a failed save reloads the log', async () => {
    jest.spyOn(practiceService, 'log').mockRejectedValue(new Error('Request timed out'));

    await saveSession();

    expect(queryClient.isFetching()).toBe(1);
  });
});
