import { Get } from '@nestjs/common';
import { notFound } from '../common/refusal.js';
import { Settings } from '../config/settings.js';
import { WebPages } from '../web/web-pages.js';

/** Serves the files that iOS (Universal Links) and Android (App Links) verify before `/open/` URLs open the app. */
@WebPages('.well-known')
export class AppAssociationsController {
  constructor(private readonly settings: Settings) {}

  @Get('apple-app-site-association')
  getAppleAssociation(): object {
    const { APPLE_TEAM_ID, APP_IDENTIFIER } = this.settings;
    if (!APPLE_TEAM_ID) throw notFound('file');
    const appIDs = [`${APPLE_TEAM_ID}.${APP_IDENTIFIER}`];
    return { applinks: { details: [{ appIDs, components: [{ '/': '/open/*' }] }] } };
  }

  @Get('assetlinks.json')
  getAndroidAssetLinks(): object[] {
    const { ANDROID_CERT_FINGERPRINTS, APP_IDENTIFIER } = this.settings;
    if (!ANDROID_CERT_FINGERPRINTS) throw notFound('file');
    const fingerprints = ANDROID_CERT_FINGERPRINTS.split(',').map((fingerprint) =>
      fingerprint.trim().toUpperCase(),
    );
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_IDENTIFIER,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ];
  }
}
