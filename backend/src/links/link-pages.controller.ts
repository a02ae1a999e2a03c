import { appLinkPath, readAppLink, type AppLink } from '@cuetown/contract';
import { Get, Param } from '@nestjs/common';
import { Refusal } from '../common/refusal.js';
import { renderView } from '../common/views.js';
import { Settings } from '../config/settings.js';
import { BROKEN_LINK_TEXT } from '../web/not-found-page.filter.js';
import { WebPages } from '../web/web-pages.js';
import { LinkPreviewsService } from './link-previews.service.js';

const SIGN_IN_TEXTS = {
  title: 'Continue in the app',
  prompt: 'Open this page on a phone that has Cuetown installed.',
};

/** A preview, where the link has one, replaces `title`. */
const PAGE_TEXTS: Record<AppLink['name'], { title: string; prompt: string }> = {
  signIn: SIGN_IN_TEXTS,
  resetPassword: SIGN_IN_TEXTS,
  player: { title: 'A player on Cuetown', prompt: 'Open the app to see their profile and arrange a game.' },
  venue: { title: 'A place to play', prompt: 'Open the app to see its tables, hours and events.' },
  event: { title: 'An event on Cuetown', prompt: 'Open the app to see the details and who is playing.' },
};

@WebPages('open')
export class LinkPagesController {
  constructor(
    private readonly settings: Settings,
    private readonly previews: LinkPreviewsService,
  ) {}

  /** Has no side effects, so a mail scanner that requests a sign-in link does not consume its token. */
  @Get(':kind/:value')
  async renderLinkPage(@Param('kind') kind: string, @Param('value') value: string): Promise<string> {
    const link = readAppLink(`${kind}/${value}`);
    if (!link) throw new Refusal(404, 'not_found', BROKEN_LINK_TEXT);
    const { APP_URL, APP_STORE_URL, PLAY_STORE_URL } = this.settings;
    const preview = await this.previews.findPreview(link);
    return renderView('link', {
      ...PAGE_TEXTS[link.name],
      details: [],
      ...preview,
      appUrl: APP_URL + appLinkPath(link),
      appStoreUrl: APP_STORE_URL,
      playStoreUrl: PLAY_STORE_URL,
    });
  }
}
