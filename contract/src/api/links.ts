/** `<path>/<id or token>` opens a screen. The server's page at `/open/<path>/…` hands each over to the app. */
const APP_LINK_PATHS = {
  signIn: 'sign-in',
  resetPassword: 'reset-password',
  player: 'players',
  venue: 'venues',
  event: 'events',
} as const;

export interface AppLink {
  name: keyof typeof APP_LINK_PATHS;
  value: string;
}

/** The links that users share, whose `value` is an id. The others carry a sign-in token. */
export type SharedLinkName = Exclude<AppLink['name'], 'signIn' | 'resetPassword'>;

export const appLinkPath = ({ name, value }: AppLink): string => `${APP_LINK_PATHS[name]}/${value}`;

export const appLink = (serverUrl: string, name: AppLink['name'], value: string): string =>
  `${serverUrl}/open/${appLinkPath({ name, value })}`;

export function readAppLink(url: string): AppLink | undefined {
  const [, path, value] = /(?:^|[^\w-])([\w-]+)\/([\w-]+)\/?$/.exec(url.replace(/[?#].*/, '')) ?? [];
  const name = (Object.keys(APP_LINK_PATHS) as AppLink['name'][]).find(
    (known) => APP_LINK_PATHS[known] === path,
  );
  return name && value ? { name, value } : undefined;
}
