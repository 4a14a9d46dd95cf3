import { t } from '@lingui/core/macro';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useProfile } from '@/hooks/session';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { copyText } from '@/services/device/clipboard';
import { openOrSay } from '@/services/device/contact';

export function CalendarFeed(): ReactElement {
  const { hasCalendarFeed } = useProfile();
  const [url, setUrl] = useState<string | null>(null);
  const start = useCallMutation('startCalendarFeed', {
    inline: true,
    onDone: (feed) => setUrl(feed.url),
  });
  const end = useCallMutation('endCalendarFeed', {
    inline: true,
    onDone: () => setUrl(null),
  });
  return (
    <Page title={t`Calendar feed`}>
      <Text>{t`Your calendar app can follow your appointments by a secret address, and decides how often to look. Anyone who has the address can see them. It holds no notes or phones.`}</Text>
      {url ? (
        <Card>
          <Text variant="small" color="body" selectable>
            {url}
          </Text>
          <Button
            compact
            icon={CalendarPlus}
            label={t`Add to my calendar`}
            onPress={() =>
              openOrSay(
                url.replace(/^https?/, 'webcal'),
                t`Copy the address, and add it in your calendar app`,
              )
            }
          />
          <Button
            compact
            variant="outline"
            icon={Copy}
            label={t`Copy the address`}
            onPress={() => copyText(url)}
          />
        </Card>
      ) : (
        <WriteButton
          write={start}
          label={hasCalendarFeed ? t`Replace the address` : t`Make an address`}
          onPress={() => start.run({})}
        />
      )}
      {hasCalendarFeed && (
        <WriteButton
          write={end}
          variant="danger"
          label={t`End the feed`}
          onPress={() => end.run({})}
        />
      )}
    </Page>
  );
}
