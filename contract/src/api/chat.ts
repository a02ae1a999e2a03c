export interface ChatServerEvents {
  'conversation:update': { id: string };
}
