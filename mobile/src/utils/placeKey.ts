import { foldText } from '@cuetown/contract';

/** The form in which place names are compared: "St. John’s" and "st johns" are one. */
export function placeKey(name: string): string {
  return foldText(name)
    .replace(/['`ʻʼʾʿ]/g, '')
    .replace(/[\p{P}\p{S}\s]+/gu, ' ')
    .replace(/\b([a-z]) (?=[a-z]\b)/g, '$1') // Initials: "D.C." is "dc".
    .trim();
}
