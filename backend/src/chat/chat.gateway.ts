import { MESSAGE_LIMITS, SendMessageDto, type Acknowledgement, type Message } from '@cuetown/contract';
import { Inject } from '@nestjs/common';
import { SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import { minutes, ThrottlerStorage } from '@nestjs/throttler';
import type { Socket } from 'socket.io';
import { parseInput } from '../common/http/validation.js';
import { Refusal } from '../common/refusal.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { MessagesService } from './messages.service.js';

type Answer = Promise<Acknowledgement<{ message: Message }>>;

@WebSocketGateway()
export class ChatGateway {
  private readonly lastAnswers = new WeakMap<Socket, Answer>();

  constructor(
    private readonly realtime: RealtimeGateway,
    private readonly messages: MessagesService,
    @Inject(ThrottlerStorage) private readonly rates: ThrottlerStorage,
  ) {}

  /** A socket's sends take turns, so that they are stored in the order in which they were made. */
  @SubscribeMessage('message:send')
  send(socket: Socket, input: unknown): Answer {
    const answer = Promise.resolve(this.lastAnswers.get(socket)).then(() =>
      this.realtime.answer(socket, async ({ id }) => {
        await this.countSend(id);
        return { message: await this.messages.send(id, await parseInput(SendMessageDto, input)) };
      }),
    );
    this.lastAnswers.set(socket, answer);
    return answer;
  }

  private async countSend(senderId: string): Promise<void> {
    const { perMinute } = MESSAGE_LIMITS;
    const { isBlocked } = await this.rates.increment(
      `send:${senderId}`,
      minutes(1),
      perMinute,
      minutes(1),
      'default',
    );
    if (isBlocked)
      throw new Refusal(
        429,
        'too_many_requests',
        `Too many messages: the limit is ${perMinute} in a minute. Try again in a minute.`,
      );
  }
}
