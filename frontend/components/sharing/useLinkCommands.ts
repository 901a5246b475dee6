import { useConfirm, useToast } from '@/components/ui';
import { LINK_NAMES } from '@/domain/sharing';
import { useServices } from '@/hooks/app/useServices';
import { useBillingStatus, useOpenPaywall } from '@/hooks/billing';
import type { ShareLinks } from '@/hooks/sharing';
import { getErrorCode, getErrorMessage } from '@/services/http';
import type { LinkMode, ShareLink } from '@/types/sharing';

const REVOCATION_MESSAGES: Record<LinkMode, string> = {
  view: 'Everyone who has it stops seeing this plan at once.',
  edit: 'Everyone who joined with it loses access at once. The changes that they made stay.',
};

interface LinkCommands {
  canShare: boolean;
  createAndSendLink(mode: LinkMode): Promise<void>;
  sendLink(link: ShareLink): Promise<void>;
  copyLink(link: ShareLink): Promise<void>;
  revokeLink(link: ShareLink): Promise<void>;
}

/** What the owner does with links, with the confirmation, messages and Paywall. None of them rejects. */
export function useLinkCommands(shareLinks: ShareLinks, planName: string): LinkCommands {
  const { sharing } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const openPaywall = useOpenPaywall();
  const canShare = useBillingStatus()?.capabilities.canShare === true;

  async function runCommand(command: () => Promise<void>): Promise<void> {
    try {
      await command();
    } catch (error) {
      if (getErrorCode(error) === 'subscription_required') openPaywall('share');
      else showToast({ message: getErrorMessage(error) });
    }
  }

  const shareLink = ({ url }: ShareLink): Promise<void> => sharing.shareLink({ url, title: planName });

  return {
    canShare,
    createAndSendLink: (mode) =>
      runCommand(async () =>
        canShare ? shareLink(await shareLinks.createLink(mode)) : openPaywall('share'),
      ),
    sendLink: (link) => runCommand(() => shareLink(link)),
    copyLink: ({ url, mode }) =>
      runCommand(async () => {
        await sharing.copyText(url);
        showToast({ message: `${LINK_NAMES[mode]} copied` });
      }),
    revokeLink: ({ token, mode }) =>
      runCommand(async () => {
        const isConfirmed = await confirm({
          title: `Revoke this ${mode} link?`,
          message: REVOCATION_MESSAGES[mode],
          confirmLabel: 'Revoke link',
          isDestructive: true,
        });
        if (!isConfirmed) return;
        await shareLinks.revokeLink(token);
        showToast({ message: `${LINK_NAMES[mode]} revoked` });
      }),
  };
}
