import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';

export function ErrorNotice({ message }: { message: string | undefined }): ReactElement | null {
  return message ? <Notice icon="alert-circle-outline" tone="danger" message={message} /> : null;
}
