import { Injectable } from '@nestjs/common';
import { Circle } from '../users/circle.js';
import { connectionsOf } from './connections.sql.js';

@Injectable()
export class ConnectionsCircle extends Circle {
  knownTo = connectionsOf;
}
