/** Lets a higher layer react when listings are edited, deleted or restored. */
export abstract class ListingListener {
  /** Runs inside the transaction that changed `listingIds`. */
  abstract onListingsChanged(listingIds: string[]): Promise<void>;
}
