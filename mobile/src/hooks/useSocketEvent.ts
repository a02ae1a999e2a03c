import { useEffect, useEffectEvent } from 'react';
import { socketService, type SocketEvents } from '../services/socket.service';

export function useSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  handler: (payload: SocketEvents[Name]) => unknown,
): void {
  const handle = useEffectEvent(handler);
  useEffect(() => socketService.on(name, (payload) => void handle(payload)), [name]);
}
