import { t } from '@lingui/core/macro';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type PickedPhoto, pickPhoto } from '@/services/device/photos';
import { radius } from '@/theme';
import { useAnnouncement } from './announce';
import { Button } from './button';
import { Avatar, Photo } from './photo';
import { Column, Row } from './stack';
import { Text } from './text';

interface Props {
  name: string;
  photoUrl: string | null;
  localUri?: string;
  /** Null asks for the photo to be removed. */
  onChange: (photo: PickedPhoto | null) => unknown;
  /** A shop's banner in place of a round portrait. */
  wide?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function PhotoChooser({
  onChange,
  wide,
  busy,
  disabled,
  ...pictured
}: Props): ReactElement {
  const [problem, setProblem] = useState<string | null>(null);
  useAnnouncement(problem);
  const hasPhoto = Boolean(pictured.localUri ?? pictured.photoUrl);

  async function choose(): Promise<void> {
    setProblem(null);
    const picked = await pickPhoto();
    if (picked && 'problem' in picked) setProblem(picked.problem);
    else if (picked) onChange(picked);
  }

  return (
    <Column gap="md" style={styles.centred}>
      {wide ? (
        <Photo {...pictured} style={styles.banner} />
      ) : (
        <Avatar {...pictured} size={96} />
      )}
      <Row gap="sm">
        <Button
          compact
          variant="outline"
          icon={Camera}
          label={hasPhoto ? t`Change photo` : t`Add a photo`}
          onPress={choose}
          busy={busy}
          disabled={disabled}
        />
        {hasPhoto && (
          <Button
            compact
            variant="plain"
            label={t`Remove`}
            spokenLabel={t`Remove photo`}
            onPress={() => onChange(null)}
            disabled={disabled || busy}
          />
        )}
      </Row>
      {problem && (
        <Text variant="small" color="danger" role="alert" centered>
          {problem}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  banner: { width: '100%', aspectRatio: 2, borderRadius: radius.card },
});
