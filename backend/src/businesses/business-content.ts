/** A feature whose things can be made as a business. */
export abstract class BusinessContent {
  /** Runs in the transaction that deletes the business, just before its row goes. */
  abstract onBusinessDeleted(businessId: string): Promise<void>;
}
