import type { ReportTargetKind } from '@cuetown/contract';

/** What a reporter saw, as a moderator will read it. */
export interface Evidence {
  authorId: string | null;
  text: string;
  mediaIds: string[];
  /** What stood around it: the post above a comment, the messages before a message. */
  context: { authorId: string | null; text: string }[];
}

/** One kind of thing that can be reported. */
export abstract class Reportable {
  abstract readonly kind: ReportTargetKind;

  /** The thing as it is now, blocks aside; nothing if it is deleted or was never the reporter's to see. */
  abstract evidence(id: string, reporterId: string): Promise<Evidence | undefined>;

  /** A moderator's removal, which its author cannot undo. Runs in a transaction; a thing already gone is no error. */
  abstract takeDown(id: string): Promise<void>;
}
