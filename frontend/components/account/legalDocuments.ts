import { LIMITS } from '@/types/limits.generated';
import type { RootStackParamList } from '@/types/navigation';

export interface LegalDocument {
  title: string;
  summary: string;
  sections: readonly { heading: string; text: string }[];
}

export const LEGAL_DOCUMENTS: Record<RootStackParamList['Legal']['document'], LegalDocument> = {
  terms: {
    title: 'Terms of use',
    summary:
      'Your plans are yours. Check the measurements before you build or buy, and cancel whenever you like.',
    sections: [
      {
        heading: 'Who these terms are with',
        text: 'They are between you and the publisher of Roomwright, who is named on its page in the store where you got it. That page also says how to get in touch.',
      },
      {
        heading: 'Your account',
        text: 'Use an e-mail address that is yours, and keep your password to yourself. You can delete your account at any time from the Account tab.',
      },
      {
        heading: 'Your plans',
        text: 'You own what you draw. You allow us to store it, copy it between your devices, show it to the people you share it with and make the renderings that you ask for. That is all that we do with it. Only import photos and plans that you have the right to use.',
      },
      {
        heading: 'Commercial use',
        text: 'Using exports or renderings commercially needs the Professional tier. On every other tier they carry a small footer, which must stay on them.',
      },
      {
        heading: 'Measurements',
        text: 'A plan is only as accurate as the lengths that go into it. One that is read from a photo can hold mistakes, and a rendering is an impression. None is a survey or a construction drawing. Measure on site before you order, cut or build anything.',
      },
      {
        heading: 'Subscriptions',
        text: 'The App Store or Google Play takes the payment, and renews it each month until you cancel there. Refunds follow the store’s rules. When a subscription ends nothing is deleted: plans over your new limit become read-only.',
      },
      {
        heading: 'Credits',
        text: 'Each AI action uses one credit, which comes back if the action fails. Monthly credits lapse at the end of their period. Credits from a pack never lapse, and need a subscription to be spent. Credits have no cash value and are lost if you delete your account.',
      },
      {
        heading: 'Fair use',
        text: 'Don’t use Roomwright to break the law, to get into someone else’s account or to disrupt the service. We may close an account that does.',
      },
      {
        heading: 'Our responsibility',
        text: 'We work to keep Roomwright available and your plans safe, but we can’t promise that it will never be interrupted or wrong. Nothing here limits the rights that the law gives you as a consumer.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    summary:
      'We keep what is needed to run your account and sync your plans. There is no tracking, and nothing is sold.',
    sections: [
      {
        heading: 'What we store',
        text: 'Your name, e-mail address and choice of units; a one-way hash of your password; your plans, with a random identifier for each device that edits them; your objects, renderings and what you typed to get them; and your tier, purchases and credit history. We never see your card details.',
      },
      {
        heading: 'Keeping accounts safe',
        text: 'Our server sees your IP address and may log it with each request. It counts sign-in attempts and other requests for a short time, to stop people guessing passwords or overloading it.',
      },
      {
        heading: 'Photos and AI',
        text: 'A photo that you import is sent to our own server, which removes its location and camera details. It goes to no other company and trains nothing. A floor plan photo is deleted after a day, and its straightened copy stays with that plan. A furniture photo stays until you delete its object. Only you can see them.',
      },
      {
        heading: 'Sharing',
        text: 'Anyone with a link can see that plan and the pieces in it, your name, who edited it last and who has it open, but never an e-mail address. Revoking the link ends that at once, though a social network may keep a preview that it has already made.',
      },
      {
        heading: 'Who else is involved',
        text: 'If you sign in with Apple or Google, they tell us your name, your e-mail address and an identifier. For Apple we also keep a token, only to revoke that sign-in when you delete your account. If you buy something, we check the receipt with the store. Password e-mails pass through a mail server. None of them gets your plans.',
      },
      {
        heading: 'Camera and motion',
        text: 'AR uses the camera and the motion sensors only while it is open. Their pictures and readings stay on your phone and are never recorded or sent. “Walk around it” opens Apple’s or Google’s AR viewer, which gets the name and model of that one piece and follows its maker’s privacy policy.',
      },
      {
        heading: 'Ads and tracking',
        text: 'The free tier shows our own offers. The app contains no advertising network, analytics or tracker.',
      },
      {
        heading: 'On your phone',
        text: 'Your plans are kept on the phone so that they open without a connection. They stay there when you sign out, hidden from other accounts, so that edits which haven’t synced are not lost.',
      },
      {
        heading: 'Deleting your data',
        text: `A deleted plan can be restored for ${LIMITS.deletedPlanRetentionDays} days and is then erased. Deleting your account erases it and its plans from our database and from every phone that is signed in to it, and its photos and renderings normally within 30 minutes. What you added to someone else’s plan stays there, without your name. The store’s reference for each purchase is kept, without your name, so that a receipt can’t be used twice.`,
      },
      {
        heading: 'Questions and requests',
        text: 'To ask about your data or for a copy of it, contact the publisher named on Roomwright’s page in the store where you got it.',
      },
    ],
  },
};
