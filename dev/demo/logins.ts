import { foldText } from '@cuetown/contract';

export const DEMO_PASSWORD = 'chalk-and-cloth';

const DEMO_DOMAIN = 'cuetown.test';

export const emailOf = (name: string): string => `${foldText(name).split(' ')[0]}@${DEMO_DOMAIN}`;
