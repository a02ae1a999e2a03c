/** Housekeeping that runs every minute, on one server at a time. It must be safe to stop half way and run again. */
export abstract class Sweep {
  abstract run(): Promise<void>;
}
