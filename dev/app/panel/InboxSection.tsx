import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { ListRow } from '@Components/ListRow';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import type { DevProps } from '../devEnvironment';
import { type MailMessage, useInbox } from './useInbox';

const VISIBLE_MESSAGE_COUNT = 3;
const URL_PATTERN = /https?:\/\/[^\s<>]*[^\s<>.,)]/g;

function openUrl(url: string): void {
  // In a browser Linking opens a new tab, which would run a second app on the same storage.
  if (Platform.OS === 'web') window.location.assign(url);
  else void Linking.openURL(url);
}

function MessageCard({ message }: { message: MailMessage }): ReactElement {
  const urls = [...new Set(message.text.match(URL_PATTERN))];
  const [code] = /^\d{4} \d{4}$/m.exec(message.text) ?? [];
  return (
    <Card label={message.subject}>
      <ListRow icon="email-outline" title={message.subject} subtitle={`To ${message.to}`} />
      {code && <ListRow icon="key-outline" title={code} subtitle="Code to type" />}
      {urls.map((url, index) => (
        <Button
          key={url}
          label={urls.length === 1 ? 'Open the link' : `Open link ${index + 1}`}
          icon="link-variant"
          variant="secondary"
          size="small"
          onPress={() => openUrl(url)}
        />
      ))}
    </Card>
  );
}

export function InboxSection({ environment }: DevProps): ReactElement {
  const messages = useInbox(environment.api);
  if (messages === null) {
    return <Banner tone="warning" text="The server isn’t answering. Is npm run dev running?" />;
  }
  if (messages.length === 0) {
    return (
      <Card>
        <ListRow icon="email-outline" title="No mail yet" subtitle="Sign-in links arrive here." />
      </Card>
    );
  }
  return (
    <>
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map((message, index) => (
        <MessageCard key={messages.length - index} message={message} />
      ))}
    </>
  );
}
