import type { ReactElement } from 'react';

import { HelpTopicRow } from '@/components/account/HelpTopicRow';
import { HELP_SECTIONS } from '@/components/account/helpTopics';
import { ListSection, Screen, ScreenHeader } from '@/components/ui';
import { useCloseScreen } from '@/hooks/account';

export function HelpScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <Screen header={<ScreenHeader title="Help" onBack={closeScreen} />}>
      {HELP_SECTIONS.map(({ title, topics }) => (
        <ListSection key={title} title={title}>
          {topics.map((topic) => (
            <HelpTopicRow key={topic.title} topic={topic} />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}
