import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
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
import { createPage, mockFirstResponse, renderScreen } from './support/render-screen';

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

const mockPendingResponse = (service, method: string) =>
  jest.spyOn(service, method).mockReturnValue(new Promise(() => {}));

function renderQueryHook(useHook) {
  queryClient.clear();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  return renderHook(useHook, { wrapper }).result;
}

function renderEventDetail(event, ...participants) {
  mockFirstResponse(eventsService, 'event', event);
  mockFirstResponse(eventsService, 'roster', createPage(...participants));
  renderScreen(EventDetailScreen, { id: event.id });
}

beforeAll(() => useSessionStore.setState({ session: { userId: 'me' } }));

describe('events', () => {
  test('a created event is cached for its detail screen', async () => {
    mockFirstResponse(eventsService, 'create', EVENT);
    const write = renderQueryHook(useCreateEvent);

    write.current.run({});

    await waitFor(() => expect(queryClient.getQueryData(['events', EVENT.id])).toEqual(EVENT));
  });

  test('the roster shows a skeleton until it includes the first participant', async () => {
    mockFirstResponse(eventsService, 'seat', JOINED_EVENT);
    renderEventDetail(EVENT);

    fireEvent.press(await screen.findByLabelText('Join'));

    await screen.findByText('You are going');
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('the roster is empty as soon as the last participant has left', async () => {
    mockFirstResponse(eventsService, 'seat', EVENT);
    renderEventDetail(JOINED_EVENT, { id: 'me', displayName: 'Maya', attendance: 'going' });
    await screen.findByText('Maya');

    fireEvent.press(screen.getByLabelText('Leave'));

    await screen.findByText('Nobody has joined yet.');
    expect(screen.queryByText('Maya')).not.toBeOnTheScreen();
  });

  test('the menu button is busy while a cancellation is pending', async () => {
    mockPendingResponse(eventsService, 'cancel');
    renderEventDetail(EVENT);
    fireEvent.press(await screen.findByLabelText('More'));
    const cancelItem = useDialogStore.getState().menu.items.find(({ label }) => label === 'Cancel event');

    cancelItem.onPress();
    useDialogStore.getState().question.answer(true);

    await waitFor(() => expect(screen.getByLabelText('More')).toBeBusy());
  });
});

describe('teams', () => {
  test('a created team is cached for its detail screen', async () => {
    mockFirstResponse(teamsService, 'create', TEAM);
    const write = renderQueryHook(() => useSaveTeam());

    write.current.run({});

    await waitFor(() => expect(queryClient.getQueryData(['teams', TEAM.id])).toEqual(TEAM));
  });

  test('an invitation stays busy when a second one is sent', async () => {
    mockFirstResponse(teamsService, 'read', TEAM);
    mockFirstResponse(
      connectionsService,
      'list',
      createPage({ id: '1', player: ANN }, { id: '2', player: BEN }),
    );
    mockPendingResponse(teamsService, 'invite');
    renderScreen(InvitePlayersScreen, { teamId: TEAM.id });

    fireEvent.press(await screen.findByLabelText('Invite Ann'));
    fireEvent.press(screen.getByLabelText('Invite Ben'));

    await waitFor(() => expect(screen.getByLabelText('Invite Ben')).toBeBusy());
    expect(screen.getByLabelText('Invite Ann')).toBeBusy();
  });

  test("linking an event stays pending until the team's events have reloaded", async () => {
    const fetchTeamEvents = mockFirstResponse(teamsService, 'events', createPage());
    mockFirstResponse(teamsService, 'link', undefined);
    const hooks = renderQueryHook(() => ({
      events: useTeamEvents(TEAM.id),
      write: useEventStep(TEAM.id, 'link'),
    }));
    await waitFor(() => expect(hooks.current.events.query.isSuccess).toBe(true));

    hooks.current.write.run(EVENT.id);

    await waitFor(() => expect(fetchTeamEvents).toHaveBeenCalledTimes(2));
    expect(queryClient.isMutating()).toBe(1);
  });
});

test('saving a practice session stays pending until the log has reloaded', async () => {
  const fetchSessions = mockFirstResponse(practiceService, 'list', createPage());
  mockFirstResponse(practiceService, 'log', { id: 'session' });
  const hooks = renderQueryHook(() => ({ sessions: usePracticeSessions(), write: useSavePractice() }));
  await waitFor(() => expect(hooks.current.sessions.query.isSuccess).toBe(true));

  hooks.current.write.run({});

  await waitFor(() => expect(fetchSessions).toHaveBeenCalledTimes(2));
  expect(queryClient.isMutating()).toBe(1);
});
