import { PURGE_AFTER_DAYS, type LegalDocument, type LegalDocumentName } from '@cuetown/contract';
import type { Settings } from '../config/settings.js';

const DOCUMENTS: Record<LegalDocumentName, { title: string; sections: Record<string, string> }> = {
  terms: {
    title: 'Terms',
    sections: {
      'Who can join':
        'You must be 18 or over. Keep one account, give an e-mail address that is yours, and keep your password to yourself.',
      'Play fair':
        'Do not harass, threaten, deceive or impersonate anyone. Do not post spam, scams, sexual or hateful content, anything unlawful, or anything that you have no right to share. Do not try to work out where another player lives.',
      'Your content':
        'What you post stays yours. You allow Cuetown to store it and show it to the people it is meant for, until you delete it. Venues that you add, and events that have taken place, stay for the community without your name when you leave.',
      'Meeting and trading':
        'Players and businesses run their own events and sales. Cuetown handles no money and does not check players, places or goods. Meet in public places, and see an item before you pay.',
      Moderation:
        'You can report or block anyone. Moderators may remove content, make an account read-only, or delete it when these terms are broken. Write to us if you think a decision was wrong.',
      Leaving:
        'You can delete your content or your whole account at any time. Cuetown is provided as it is, and may change or stop.',
    },
  },
  privacy: {
    title: 'Privacy notice',
    sections: {
      'What we store':
        'Your e-mail address, a hash of your password, the names of your signed-in devices, your profile and home area, your connections, blocks and notices, the events and teams that you join, the venues where you play, and what you create: posts, comments, likes, messages, listings, events, venues, teams, businesses, practice entries, reports, photos and videos. We use them to run Cuetown. We show no adverts and sell nothing about you.',
      'Where you live':
        'Only you can see your home point. Others see a distance in whole kilometres, measured to the centre of a 200 m square around it, so the most that anyone can work out is that square. While you are not discoverable, you are absent from searches, your profile shows no distance, and your posts and listings sit in a 5 km square.',
      'Where you are':
        "Your current position is sent with a search to measure distances. It is never stored or logged. The map is drawn by your phone's map provider, Apple or Google, which sees the area that you look at.",
      'Who sees what':
        "Signed-in players can see your profile, posts, comments, listings and events, unless one of you has blocked the other. Your practice log is yours alone. Without signing in, a shared link shows a venue or a business's event, and nothing about a player.",
      'Photos and videos':
        'Location and camera details are removed before anyone sees a file. A photo in a chat opens only for the two people in it. Any other file opens for whoever has its address, which cannot be guessed.',
      Messages:
        'Messages are not end-to-end encrypted. A moderator sees a message, with the few before it, only when someone in the chat reports it.',
      'Deleting content':
        'What you delete is hidden at once and erased within the hour. A chat about a listing keeps its title. A venue that an event, team or business uses stays, without your name. If something was reported, moderators alone keep a copy until the report is closed, and for at most 30 days after you deleted it.',
      'Deleting your account': `You can delete your account in the app, or without it on our "Delete an account" web page. It is hidden at once and erased after ${PURGE_AFTER_DAYS} days; until then you can sign in and keep it. Your chat partners keep your messages' text under "Deleted user", unless you choose to erase those too. Your past events and venues stay, without your name, and a team with other members gets a new captain.`,
      'Your rights':
        'In the app you can correct your profile, download all your data, and delete any of it. For anything else, write to us.',
    },
  },
};

export function legalDocument(name: LegalDocumentName, settings: Settings): LegalDocument {
  const { title, sections } = DOCUMENTS[name];
  return {
    title,
    sections: Object.entries(sections).map(([heading, text]) => ({ heading, text })),
    contactEmail: settings.CONTACT_EMAIL,
  };
}
