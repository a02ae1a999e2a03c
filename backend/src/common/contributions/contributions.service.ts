import { Injectable, type Abstract } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';

/**
 * Finds every provider that extends a base class. It lets a lower layer call the features above it (when a player
 * blocks, moves or leaves) without importing them: a feature takes part by providing a subclass.
 */
@Injectable()
export class Contributions {
  constructor(private readonly discovery: DiscoveryService) {}

  of<Part>(base: Abstract<Part>): Part[] {
    const instances = this.discovery.getProviders().map(({ instance }): unknown => instance);
    return instances.filter((instance): instance is Part => instance instanceof base);
  }
}
