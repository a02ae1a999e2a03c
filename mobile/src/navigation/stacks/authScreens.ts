import type { LegalDocumentName } from '@cuetown/contract';
import { EmailCodeScreen } from '../../screens/Auth/EmailCodeScreen';
import { EmailLinkScreen } from '../../screens/Auth/EmailLinkScreen';
import { LegalScreen } from '../../screens/Auth/LegalScreen';
import { OpenedLinkScreen } from '../../screens/Auth/OpenedLinkScreen';
import { PasswordScreen } from '../../screens/Auth/PasswordScreen';
import { WelcomeScreen } from '../../screens/Auth/WelcomeScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Welcome: undefined;
      Password: { mode: 'signIn' | 'signUp' };
      EmailLink: { email: string; resetPassword: boolean };
      EmailCode: { email: string; resetPassword: boolean };
      OpenedLink: { token: string; resetPassword: boolean };
      Legal: { name: LegalDocumentName };
    }
  }
}

export const signedOutScreens: Screens = {
  Welcome: WelcomeScreen,
  Password: PasswordScreen,
  EmailLink: EmailLinkScreen,
};

/** These open both before and after signing in. */
export const commonScreens: Screens = {
  EmailCode: EmailCodeScreen,
  OpenedLink: OpenedLinkScreen,
  Legal: LegalScreen,
};
