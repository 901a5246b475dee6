import type { IconName } from '@/components/ui';
import { LIMITS } from '@/types/limits.generated';

export interface HelpTopic {
  icon: IconName;
  title: string;
  answer: string;
}

export const HELP_SECTIONS: readonly { title: string; topics: readonly HelpTopic[] }[] = [
  {
    title: 'Drawing',
    topics: [
      {
        icon: 'glyph-wall',
        title: 'Draw walls and rooms',
        answer:
          'Choose Wall and drag a finger from one end to the other, or choose Room and drag from corner to corner. When walls enclose a space it becomes a room, with its area. Use two fingers at any time to move around and zoom.',
      },
      {
        icon: 'glyph-tape',
        title: 'Type an exact length',
        answer:
          'Tap a length on the plan and type what your tape shows, such as 400, 3.5\u00a0m or 12′\u00a06″. Lengths are measured along the face of the wall, from corner to corner inside the room. A typed length holds until you drag that wall.',
      },
      {
        icon: 'magnet-outline',
        title: 'Turn snapping off',
        answer:
          'Walls snap to other walls and to steps of 15°. While you drag, rest a second finger on the screen: snapping is off until you lift it.',
      },
      {
        icon: 'glyph-door',
        title: 'Add doors and windows',
        answer:
          'Choose Door or Window and tap a wall. Drag it to slide it along, or tap it to set its size, its style and the way it opens.',
      },
      {
        icon: 'color-palette-outline',
        title: 'Colour walls and floors',
        answer:
          'With Select, tap one side of a wall to colour that side, or tap inside a room to name it and choose its floor. To colour many in a row, choose Paint.',
      },
    ],
  },
  {
    title: 'Furnishing',
    topics: [
      {
        icon: 'search-outline',
        title: 'Find a product',
        answer:
          'Browse the Catalogue by room, category or brand, or describe what you want, such as “green sofa under 220\u00a0cm”. What the search understood appears as chips: tap one to remove it. A padlock marks a product that needs a subscription.',
      },
      {
        icon: 'bed-outline',
        title: 'Place and adjust furniture',
        answer:
          'In a plan, tap Catalogue and choose a product. It lands in the middle of the view, ready to drag. Tap it to change its size, colour or shape: slide a size, or tap the number to type it. A piece that stands against a wall or hangs on it moves with the wall. Lock keeps it where it is.',
      },
      {
        icon: 'phone-portrait-outline',
        title: 'The catalogue offline',
        answer:
          'Products that you have seen lately or placed stay on your phone, and you can search them by name. Professional also keeps the 3D model of everything in your plans.',
      },
    ],
  },
  {
    title: 'AR',
    topics: [
      {
        icon: 'scan-outline',
        title: 'See a piece in your room',
        answer:
          'Choose a piece in the AR tab, or tap View in AR on any product. Point your phone at the floor and tap to place it. Drag to move it, and twist with two fingers to turn it.',
      },
      {
        icon: 'walk-outline',
        title: 'Check that it really fits',
        answer:
          'The preview is approximate: it works from how high you hold your phone, which you can adjust, and it can’t follow your steps. “Walk around it” opens the same piece in your phone’s own AR viewer, which finds the floor and keeps the piece at its true size as you move.',
      },
      {
        icon: 'camera-outline',
        title: 'Allow the camera',
        answer:
          'AR needs the camera to show your room, and records nothing. If you turned it down, open AR and tap Open Settings to allow it.',
      },
    ],
  },
  {
    title: 'Photos and renderings',
    topics: [
      {
        icon: 'scan-circle-outline',
        title: 'Turn a photo into a plan',
        answer:
          'In My Plans, tap Photo to plan. Crop the drawing, mark one wall and type its length. The new plan opens over your photo, so that mistakes are easy to see and mend. If the scale is wrong, tap a length and choose “Rescale the plan from this wall”, which is free.',
      },
      {
        icon: 'cube-outline',
        title: 'Add your own furniture',
        answer:
          'In the Catalogue, tap My objects and photograph the whole piece from a front corner. Say what kind of piece it is and, if you know it, its width. You can then place it like any product.',
      },
      {
        icon: 'sparkles-outline',
        title: 'Render a room',
        answer:
          'In a plan, tap Render. Choose a view, then pick a style or describe one, such as “cosy Scandinavian evening, sage walls”. Reply with changes, such as “warmer” or “make the sofa navy”. Your pictures are in the Gallery tab.',
      },
      {
        icon: 'refresh-outline',
        title: 'What uses a credit',
        answer:
          'Each photo and each rendered picture uses one. It comes back if the action fails or takes more than three minutes, and a reply that we don’t understand is free.',
      },
    ],
  },
  {
    title: 'Sharing',
    topics: [
      {
        icon: 'people-outline',
        title: 'Share a plan or design together',
        answer:
          'Tap Share, choose Can view or Can edit, and send the link. A view link needs no account. With an edit link, people sign in and design with you live, and find the plan under Shared with me. Revoke a link to end its access at once.',
      },
      {
        icon: 'print-outline',
        title: 'Print to scale',
        answer:
          'Tap Share, then PDF to scale, and choose the paper. Print it at 100%, not “fit to page”. The pages after the drawing list your rooms, paint, doors, windows and furniture.',
      },
    ],
  },
  {
    title: 'Your plans',
    topics: [
      {
        icon: 'cloud-done-outline',
        title: 'Saving and working offline',
        answer:
          'Every edit is saved on your phone at once, then synced. “Pending” means that edits are waiting for a connection. Without one you can make a limited number of edits, or as many as you like on Professional.',
      },
      {
        icon: 'git-merge-outline',
        title: 'When a plan says “Conflict”',
        answer:
          'The plan was changed on two devices, and the changes were combined. Where both changed the same thing, the later edit was kept, and anything deleted stays deleted. Open the plan to see what changed.',
      },
      {
        icon: 'trash-outline',
        title: 'Get a deleted plan back',
        answer: `Open Recently deleted, at the end of My Plans. A plan waits there for ${LIMITS.deletedPlanRetentionDays} days.`,
      },
    ],
  },
  {
    title: 'Subscriptions',
    topics: [
      {
        icon: 'lock-closed-outline',
        title: 'Why a plan is read-only',
        answer:
          'You have more plans than your tier holds. Nothing is deleted: the ones you edited last stay editable, and you can still open the rest. Upgrade, or delete plans, to edit them again.',
      },
      {
        icon: 'card-outline',
        title: 'Change or cancel',
        answer:
          'Subscriptions are managed in the App Store or Google Play, under Subscriptions. After you cancel, you keep your tier until the end of the period that you paid for.',
      },
    ],
  },
];
