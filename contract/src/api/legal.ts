export const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENTS)[number];

export interface LegalDocument {
  title: string;
  sections: { heading: string; text: string }[];
  contactEmail: string;
}
