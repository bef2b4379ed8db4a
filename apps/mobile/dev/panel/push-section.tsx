import { format } from 'date-fns/format';

import { Card } from '@/components/card';
import { LinkRow } from '@/components/list-row';
import { Text } from '@/components/text';

import type { FakePush } from '../fakes/push';
import { ChoiceSection } from './choice-section';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

export function PushSection({ push, onClose }: { push: FakePush; onClose: () => void }) {
  const messages = [
    ...push.delivered.map((message) => ({ message, status: 'Delivered' })).reverse(),
    ...push.scheduled.map((message) => ({ message, status: format(message.at, 'MMM d, h:mm a') })),
  ];

  return (
    <>
      <ChoiceSection
        title="Notification permission"
        values={PERMISSIONS}
        initialValue={push.permission}
        onChange={(permission) => Object.assign(push, { permission })}
      />
      <Card>
        <Text variant="subheading">Notifications: {messages.length}</Text>
        {messages.map(({ message, status }, index) => (
          <LinkRow
            key={index}
            title={message.title}
            description={message.body}
            value={status}
            onPress={() => {
              onClose();
              push.tapMessage(message);
            }}
          />
        ))}
      </Card>
    </>
  );
}
