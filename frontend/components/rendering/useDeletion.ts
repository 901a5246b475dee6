import { useConfirm, useToast } from '@/components/ui';
import { getErrorMessage } from '@/services/http';
import { useDeleteRenderingMutation, useDeleteRenderThreadMutation } from '@/store/rendering';

interface Deletion {
  /** Each asks first, and resolves to whether it deleted. */
  deletePicture(renderingId: string): Promise<boolean>;
  deleteThread(threadId: string): Promise<boolean>;
}

export function useDeletion(): Deletion {
  const confirm = useConfirm();
  const showToast = useToast();
  const [deleteRendering] = useDeleteRenderingMutation();
  const [deleteRenderThread] = useDeleteRenderThreadMutation();

  async function confirmDeletion(
    title: string,
    confirmLabel: string,
    sendRequest: () => Promise<{ error?: unknown }>,
  ): Promise<boolean> {
    const message = 'This can’t be undone. Copies in your phone’s photos stay.';
    if (!(await confirm({ title, message, confirmLabel, isDestructive: true }))) return false;
    const { error } = await sendRequest();
    if (error) showToast({ message: getErrorMessage(error) });
    return !error;
  }

  return {
    deletePicture: (renderingId) =>
      confirmDeletion('Delete this picture?', 'Delete picture', () => deleteRendering(renderingId)),
    deleteThread: (threadId) =>
      confirmDeletion('Delete this chat and its pictures?', 'Delete chat', () =>
        deleteRenderThread(threadId),
      ),
  };
}
