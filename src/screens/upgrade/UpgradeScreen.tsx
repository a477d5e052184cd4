import Camera from 'lucide-react-native/icons/camera';
import FolderOutput from 'lucide-react-native/icons/folder-output';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Explanation } from '../../components/Explanation';
import { useFeedback } from '../../hooks/useFeedback';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { LITE_MAX_AUDIO_COUNT, LITE_MAX_VIDEO_COUNT } from '../../core/edition';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

function StoreLink(): ReactElement {
  const { buildConfig, openUrl } = useServices().adapters;
  const feedback = useFeedback();
  const { storeUrl } = buildConfig;
  if (storeUrl === null) {
    return (
      <Text variant="callout" color="textSecondary" isCentered>
        Search for “Sound Trigger” in your app store.
      </Text>
    );
  }
  return (
    <Button
      label="Get the full edition"
      onPress={() => feedback.reportFailure(openUrl(storeUrl), 'The store could not be opened.')}
    />
  );
}

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>): ReactElement {
  const { backup } = useServices();

  function openExport(): void {
    // An import's summary links to this screen, and would show again.
    backup.dismissOutcome();
    navigation.navigate('Backup');
  }

  return (
    <Screen footer={<StoreLink />}>
      <BrandMark />
      <Text variant="title" role="heading" isCentered>
        Catch the whole night
      </Text>
      <Section>
        <Explanation icon={InfinityIcon} title="Unlimited recordings">
          {`Lite stops at ${LITE_MAX_VIDEO_COUNT} videos. After ${LITE_MAX_AUDIO_COUNT} sound recordings it only measures for the report.`}
        </Explanation>
        <Explanation icon={Camera} title="Photos on a sound">
          Lite records video and sound only.
        </Explanation>
        <Explanation icon={Share} title="Share several at once">
          Also a noise diary with its clips. Lite shares one at a time.
        </Explanation>
      </Section>
      <Section
        title="Bring your recordings along"
        footnote="The full edition is a separate app. Export your library here, then choose Import in its Settings. Keep Lite until that has finished."
      >
        <Row icon={FolderOutput} label="Export my library" onPress={openExport} />
      </Section>
    </Screen>
  );
}
